/** English must have exactly the keys that Korean has. */
export function defineStrings<Strings extends object>(strings: {
  ko: Strings;
  en: NoInfer<Strings>;
}): { ko: Strings; en: Strings } {
  return strings;
}
