import { useConverter } from '../converter';

/** In a browser a key can set the text itself, which saves React a walk down the whole screen. */
export function ConvertedName() {
  const { live } = useConverter();

  function follow(span: HTMLSpanElement | null) {
    const text = new Text(live.getState().name);
    span?.replaceChildren(text);
    return live.subscribe(({ name }) => (text.data = name));
  }

  return <span ref={follow} />;
}
