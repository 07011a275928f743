/** Failures that a browser hides or lets its user pass, by the error's code or name. */
const MENDS: [RegExp, string][] = [
  [
    /UNABLE_TO_VERIFY_LEAF_SIGNATURE|UNABLE_TO_GET_ISSUER_CERT|SELF_SIGNED_CERT/,
    'Its certificate does not lead to an authority that we trust, most often because the server omits an intermediate certificate. Get that one from its issuer, and name the PEM file in NODE_EXTRA_CA_CERTS.',
  ],
  [
    /CERT_HAS_EXPIRED|CERT_NOT_YET_VALID/,
    'Check this machine’s clock, then ask the office to renew the certificate.',
  ],
  [
    /ERR_TLS_CERT_ALTNAME_INVALID/,
    'Set the school’s homepage to an address that the certificate covers, with import-overrides.',
  ],
  [
    /ERR_SSL_/,
    'We need TLS 1.2 or later with current ciphers: ask the office to enable them.',
  ],
  [
    /HTTPParserError|HEADERS_OVERFLOW|RES_CONTENT_LENGTH_MISMATCH/,
    'Its HTTP headers are malformed: ask the office to correct its web server.',
  ],
  [
    /Z_DATA_ERROR/,
    'Its compressed answer is damaged, or has text after its end: ask the office to correct its web server.',
  ],
];

/** What went wrong with an exchange, and what an operator can do about it. */
export function describeFailure({
  name,
  code,
  message,
}: NodeJS.ErrnoException): string {
  const [, mend] = MENDS.find(([form]) => form.test(`${name} ${code}`)) ?? [];
  const cause = message.trim() || String(code);
  return mend ? `${cause}. ${mend}` : cause;
}
