/** The server that serves the page also answers its calls. */
export const apiAddress = () => window.location.origin;
