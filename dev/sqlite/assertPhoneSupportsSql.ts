const LITERAL_OR_COMMENT = /'[^']*'|"[^"]*"|--[^\n]*|\/\*[^]*?\*\//g;
const TRIGGER_BODY =
  /(?<=\bCREATE\s+(?:TEMP\s+)?TRIGGER\b[^;]*)\bBEGIN\b[^]*?;\s*END\b/i;

const UNSUPPORTED_FEATURES = [
  // The phone runs the first statement and ignores the others without an error.
  { name: 'more than one statement', pattern: /;\s*[^\s;]/ },
  {
    name: 'the FTS, R*Tree or dbstat extension',
    pattern: /\b(fts[345]|rtree|geopoly|dbstat)\b/i,
  },
  {
    name: 'a math extension function',
    pattern:
      /\b(a?(cos|sin|tan)h?|atan2|ceil(ing)?|degrees|exp|floor|ln|log(2|10)?|median|mod|percentile|pi|pow(er)?|radians|soundex|sqrt|trunc)\s*\(/i,
  },
  {
    name: 'LIMIT on UPDATE or DELETE',
    pattern: /^\s*(UPDATE|DELETE)\b[^]*\bLIMIT\b[^)]*$/i,
  },
];

/** Throws when `sql` needs a feature that nitro-sqlite's build of SQLite lacks. */
export function assertPhoneSupportsSql(sql: string): void {
  let code = sql.replace(LITERAL_OR_COMMENT, ' ');
  if (/\bTRIGGER\b/i.test(code)) {
    code = code.replace(TRIGGER_BODY, ' ');
  }
  const feature = UNSUPPORTED_FEATURES.find(({ pattern }) =>
    pattern.test(code),
  );
  if (feature) {
    throw new Error(`The phone does not support ${feature.name}: ${sql}`);
  }
}
