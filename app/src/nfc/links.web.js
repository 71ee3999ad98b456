/** In a browser, a tag's address opens the server's own page. */
export const listenForTags = () => () => {};
