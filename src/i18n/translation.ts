/** The shape of the Japanese strings for a set of English strings. Japanese has no singular forms. */
export type Translation<Strings> = {
  [
    Key in keyof Strings as Key extends `${string}_one` ? never : Key
  ]: Strings[Key] extends string ? string : Translation<Strings[Key]>;
};
