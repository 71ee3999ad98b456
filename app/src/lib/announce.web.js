const region = document.createElement("div");
region.setAttribute("aria-live", "polite");
region.style.cssText = "position:fixed;top:0;width:1px;height:1px;overflow:hidden;opacity:0";
document.body.append(region);

/** Has a screen reader say `message`. A new node is spoken even when the words are the same. */
export function announce(message) {
  const words = document.createElement("span");
  words.setAttribute("role", "img");
  words.setAttribute("aria-label", message);
  region.replaceChildren(words);
}
