/** Runs in the page. Lists controls that are small or have no role, and text that cannot be read whole. */
export function findLayoutFaults() {
  const MIN_TARGET = 44;
  const MAX_RESULT_LENGTH = 100;
  const SLACK = 1.5;
  const faults = [];
  const layer = document.querySelector('[aria-modal=true]') ?? document.body;
  const shown = (selector) =>
    [...layer.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-hidden=true]'),
    );
  const report = (fault, element) =>
    faults.push(
      `${fault}: ${element.ariaLabel ?? element.textContent.slice(0, 40)}`,
    );
  const scrolls = (element, axis) =>
    /auto|scroll/.test(getComputedStyle(element)[`overflow${axis}`]);

  for (const control of shown(
    'button, input, textarea, [tabindex="0"], [role=checkbox], [role=radio], [role=switch]',
  )) {
    if (scrolls(control, 'Y')) continue;
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < MIN_TARGET - 0.1)
      report('small target', control);
    if (!control.role && !control.matches('button, input, textarea'))
      report('no role', control);
  }

  for (const list of shown('*').filter((element) => scrolls(element, 'Y'))) {
    if (list.scrollHeight <= list.clientHeight + SLACK) continue;
    if (list.clientHeight < MIN_TARGET) report('no room to scroll', list);
    const isPanel = getComputedStyle(list).contain === 'strict';
    if (isPanel && list.textContent.length <= MAX_RESULT_LENGTH)
      report('cut off', list);
  }

  function isClipped(box, element, axis) {
    const [start, end] = axis === 'X' ? ['left', 'right'] : ['top', 'bottom'];
    const sticksOutOf = (outer) =>
      box[start] < outer[start] - SLACK || box[end] > outer[end] + SLACK;
    if (!element)
      return sticksOutOf(new DOMRect(0, 0, innerWidth, innerHeight));
    const outer = element.getBoundingClientRect();
    if (scrolls(element, axis))
      return isClipped(outer, element.parentElement, axis);
    const confines =
      element.matches('button') ||
      getComputedStyle(element)[`overflow${axis}`] !== 'visible';
    return (
      (confines && sticksOutOf(outer)) ||
      isClipped(box, element.parentElement, axis)
    );
  }

  const rangesIn = (element, pattern) =>
    [...element.childNodes].flatMap((node) =>
      [...(node.data ?? '').matchAll(pattern)].map(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return range;
      }),
    );

  for (const text of shown('[dir=auto]:not(input, textarea)')) {
    // An inline box includes the space that hangs past a line's end.
    const isInline = getComputedStyle(text).display === 'inline';
    const boxes = (isInline ? rangesIn(text, /\S+/g) : [text]).map((part) =>
      part.getBoundingClientRect(),
    );
    const overflows = text.scrollWidth > text.clientWidth + SLACK;
    const isClamped =
      getComputedStyle(text).overflowY !== 'visible' &&
      text.scrollHeight > text.clientHeight + SLACK;
    if (
      overflows ||
      isClamped ||
      boxes.some((box) =>
        ['X', 'Y'].some((axis) => isClipped(box, text.parentElement, axis)),
      )
    )
      report('cut off', text);

    for (const word of rangesIn(text, /[A-Za-z]+/g))
      if (word.getClientRects().length > 1) report(`"${word}" is split`, text);
  }

  const ruler = document.createElement('canvas').getContext('2d');
  for (const field of shown('input, textarea')) {
    const { font, fontSize, paddingLeft, paddingRight } =
      getComputedStyle(field);
    ruler.font = font;
    const room =
      field.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    const text = field.value || field.placeholder;
    // Longer text scrolls in its field.
    const mustFit =
      field.type !== 'password' && /^[ -~]{0,10}$/.test(field.value);
    if (
      (mustFit && ruler.measureText(text).width > room + SLACK) ||
      parseFloat(fontSize) * 1.2 > field.clientHeight
    )
      report('cut off', field);
  }
  return faults;
}
