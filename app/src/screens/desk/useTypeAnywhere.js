/** Only a browser has keys that are pressed outside an input. */
export function useTypeAnywhere() {}
