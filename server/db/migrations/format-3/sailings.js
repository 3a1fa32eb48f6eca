export const sailings = () => [];
