/** Returns the element of index.html with the given `id`. */
export function getElement<T extends HTMLElement>(id: string, elementClass: new () => T): T {
  const element = document.getElementById(id);
  if (!(element instanceof elementClass)) {
    throw new Error(`index.html has no ${elementClass.name} with the id "${id}"`);
  }
  return element;
}
