/** Remembers what `build` made of each list or object, for as long as that exists. */
export function oncePerObject<Source extends object, Built>(
  build: (source: Source) => Built,
) {
  const built = new WeakMap<Source, Built>();
  return (source: Source) => {
    const result = built.get(source) ?? build(source);
    built.set(source, result);
    return result;
  };
}
