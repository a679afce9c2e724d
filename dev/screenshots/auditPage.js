/**
 * Runs in the page. Returns a description of each visible control that lacks a role, a label or the
 * minimum touch size, and of each text that is wider than its box.
 */
function auditPage() {
  const MIN_TOUCH_SIZE = 44;
  const CONTROL_SELECTOR =
    'button, input, textarea, a, [role="checkbox"], [role="radio"], [role="switch"], [role="tab"]';
  const listVisible = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (node) => node.checkVisibility() && !node.closest('[aria-hidden="true"]'),
    );
  const getLabel = (node) => node.ariaLabel || (node.labels?.[0] ?? node).textContent.trim();
  const problems = [];

  for (const node of listVisible(CONTROL_SELECTOR)) {
    const { offsetWidth: width, offsetHeight: height } = node;
    if (!getLabel(node)) problems.push(`<${node.localName}> has no label`);
    if (Math.min(width, height) < MIN_TOUCH_SIZE) {
      problems.push(`"${getLabel(node)}" is ${width}x${height}`);
    }
  }
  // Chromium gives every pressable a pointer cursor.
  for (const node of listVisible('div[tabindex="0"]:not([role])')) {
    if (getComputedStyle(node).cursor === "pointer") {
      problems.push(`"${getLabel(node)}" has no role`);
    }
  }
  for (const node of listVisible("[dir=auto]:not(input, textarea)")) {
    const isTruncated = getComputedStyle(node).textOverflow === "ellipsis";
    if (!isTruncated && node.scrollWidth > node.clientWidth + 2) {
      problems.push(`"${getLabel(node)}" overflows its box`);
    }
  }
  return problems;
}

module.exports = { auditPage };
