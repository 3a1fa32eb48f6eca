export const timeline = () => [];
