import type { Phone } from "./phone";

// As Chrome does: each text node, also one that comes later, gives way to a copy inside two <font>s.
export const TRANSLATE = `{
  window.stranded = [];
  const translate = () => {
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const nodes = [];
    while (walker.nextNode()) nodes.push(walker.currentNode);
    for (const node of nodes) {
      if (!node.data.trim() || node.parentElement.closest("font, svg, textarea, style, noscript")) continue;
      const font = document.createElement("font");
      font.appendChild(document.createElement("font")).textContent = node.data;
      const isReacts = Object.keys(node).some((key) => key.startsWith("__reactFiber"));
      if (isReacts && !/^\\p{Co}$/u.test(node.data)) stranded.push(node.parentElement.textContent);
      node.replaceWith(font);
    }
  };
  new MutationObserver(translate).observe(document.body, { childList: true, subtree: true });
  translate();
}`;

/** The words that React holds by their own text node, icons aside. A translation strands those. */
export const wordsAtRisk = ({ page }: Phone) => page.evaluate<string[]>("stranded");
