/** The fields of an X.509 certificate that the app shows or checks. */
export interface CertificateDetails {
  /** Such as `CN=Filler PLC, O=Example Machines`. */
  subject: string;
  /** `null` for a self-signed certificate. */
  issuer: string | null;
  /** The subjectAltName URI. */
  applicationUri: string | null;
  /** The subjectAltName DNS names and IP addresses. */
  hostNames: string[];
  validFromMs: number;
  validToMs: number;
  keyBitLength: number;
}
