/** Runs in the page, so it uses nothing from outside itself. Names each fault of what is in front. */
export function findLayoutFaults(subjects: string[]): string[] {
  const TARGET = 48;
  const LEAST_SHARE_TO_SCROLL_IN = 1 / 3;
  const FIELDS = 'input:not([type=file]), textarea, select';
  const CONTROLS = `${FIELDS}, a[href], button, [role=button], [role=link], [role=tab],
    [role=radio], [role=checkbox], [role=switch], [role=slider]`;
  const UNTRANSLATED = new RegExp(`\\b(${subjects.join('|')})\\.[a-z]|{{|\\b(undefined|NaN)\\b`);
  // A word, or a number with its sign and commas. An e-mail address may be longer than any line.
  const UNBREAKABLE = /\S+@\S+|(₹?\d[\d,.]*\d|[\p{L}\p{M}]{2,})/gu;

  const faults = new Set<string>();
  const nameOf = (element) =>
    element.ariaLabel ?? element.innerText?.replace(/\p{Co}/gu, '').trim();
  const report = (fault: string, element) =>
    faults.add(`${fault}: ${nameOf(element)?.slice(0, 60)}`);
  const inFront = [...document.querySelectorAll<HTMLElement>('#root *:not(svg *)')].filter(
    (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]:has(main)'),
  );
  const scrolls = (element) => getComputedStyle(element).overflowY === 'auto';
  const pointsAt = (element) => getComputedStyle(element).cursor === 'pointer';

  function checkControl(control: HTMLElement) {
    if (!control.matches(CONTROLS)) report('No role', control);
    if (!nameOf(control)) faults.add(`No name: ${control.outerHTML.slice(0, 120)}`);
    if (control.inputMode === 'decimal' && control.scrollWidth > control.clientWidth + 1)
      report('Its amount is cut off', control);
    if (Math.min(control.offsetWidth, control.offsetHeight) < TARGET)
      report(`A target of ${control.offsetWidth} × ${control.offsetHeight}`, control);
  }

  function checkText(text: Text) {
    const element = text.parentElement;
    if (UNTRANSLATED.test(text.data)) report('Not translated', element);
    // A map cuts its markers off at its edge.
    if (element.closest('[role=region]')) return;

    const range = new Range();
    for (const { 1: word, index } of text.data.matchAll(UNBREAKABLE)) {
      if (!word) continue;
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const lines = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lines.size > 1) report(`"${word}" is broken across lines`, element);
    }

    // A text's box may be wider than its letters, and a space may hang past the end of its line.
    range.selectNodeContents(text);
    const [letters, own] = [range, element].map((each) => each.getBoundingClientRect());
    const [left, right] = [Math.max(letters.left, own.left), Math.min(letters.right, own.right)];
    for (let box = element.parentElement; box; box = box.parentElement) {
      if (getComputedStyle(box).overflowX === 'visible' && !box.matches(CONTROLS)) continue;
      const edges = box.getBoundingClientRect();
      if (left < edges.left - 1 || right > edges.right + 1) report('Sticks out', element);
    }
  }

  function checkScroller(scroller: HTMLElement) {
    if (scroller.scrollWidth > scroller.clientWidth + 1) report('Overflows sideways', scroller);
    const isCramped = scroller.clientHeight < LEAST_SHARE_TO_SCROLL_IN * innerHeight;
    if (isCramped && scroller.scrollHeight > scroller.clientHeight)
      report(`Only ${scroller.clientHeight} points to scroll in`, scroller);
  }

  for (const element of inFront) {
    const takesTaps = pointsAt(element) && !pointsAt(element.parentElement);
    if (element.matches(CONTROLS) || takesTaps) checkControl(element);
    else if (scrolls(element)) checkScroller(element);
    if (element.matches(`${FIELDS}, option`)) continue;
    for (const node of element.childNodes) if (node instanceof Text) checkText(node);
  }
  if (document.documentElement.scrollWidth > innerWidth) faults.add('The page scrolls sideways');
  return [...faults];
}
