/** Nothing wakes a closed page. Its notifications have no button, and lead to the app. */
export const listenInBackground = () => () => {};
