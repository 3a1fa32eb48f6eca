import { create } from 'zustand';

export const useToast = create(() => ({ toast: null }));

/** `tone` is 'success' or 'danger'. */
export const showToast = (message, tone = 'success') =>
  useToast.setState({ toast: { message, tone } });
export const hideToast = () => useToast.setState({ toast: null });
