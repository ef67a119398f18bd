/** Runs in the page. Returns one line for each small target, unnamed control and clipped text. */
export function findLayoutProblems() {
  const MIN_TARGET_SIZE = 63.5;
  const TOLERANCE = 2;
  const MAX_WORD_LENGTH = 16;
  const CONTROL_ROLES = ["button", "tab", "radio", "checkbox", "switch", "slider", "link"];
  const CONTROLS = ["input", "textarea", ...CONTROL_ROLES.map((role) => `[role=${role}]`)].join();
  const root = document.querySelector(".phone");
  const problems = [];

  const isPresented = (element) =>
    element.checkVisibility() && !element.closest("[aria-hidden=true], [data-map-attribution]");

  function isCutOff(element, rect) {
    for (
      let ancestor = element;
      ancestor !== root.parentElement;
      ancestor = ancestor.parentElement
    ) {
      const { overflowX, overflowY } = getComputedStyle(ancestor);
      if (overflowX === "auto") return false;
      if (overflowX === "visible") continue;
      const box = ancestor.getBoundingClientRect();
      if (rect.left < box.left - TOLERANCE || rect.right > box.right + TOLERANCE) return true;
      if (overflowY === "auto") return false;
      if (rect.top < box.top - TOLERANCE || rect.bottom > box.bottom + TOLERANCE) return true;
    }
    return false;
  }

  function hasSplitWord(textNode) {
    return [...textNode.data.matchAll(/[\p{L}\d]+/gu)].some(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      return word.length <= MAX_WORD_LENGTH && range.getClientRects().length > 1;
    });
  }

  for (const control of [...root.querySelectorAll(CONTROLS)].filter(isPresented)) {
    const name = control.getAttribute("aria-label") ?? control.textContent.trim();
    const rect = control.getBoundingClientRect();
    if (!name) problems.push(`no accessible name: ${control.outerHTML.slice(0, 120)}`);
    if (Math.min(rect.width, rect.height) < MIN_TARGET_SIZE) {
      problems.push(`target of ${Math.round(rect.width)} × ${Math.round(rect.height)}: ${name}`);
    }
    if (isCutOff(control.parentElement, rect)) problems.push(`clipped control: ${name}`);
  }

  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const textNode = walker.currentNode;
    const element = textNode.parentElement;
    const { textOverflow, webkitLineClamp } = getComputedStyle(element);
    if (!textNode.data.trim() || !isPresented(element) || element.closest("textarea")) continue;
    const range = new Range();
    range.selectNodeContents(textNode);
    // A hunter's own long names end in an ellipsis on purpose.
    const hasEllipsis = textOverflow === "ellipsis" || webkitLineClamp !== "none";
    if (!hasEllipsis && isCutOff(element, range.getBoundingClientRect())) {
      problems.push(`clipped text: ${textNode.data}`);
    }
    if (textOverflow !== "ellipsis" && hasSplitWord(textNode))
      problems.push(`split word: ${textNode.data}`);
  }
  return problems;
}
