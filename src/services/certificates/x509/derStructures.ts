import forge from 'node-forge';

const { asn1 } = forge;
const { BITSTRING, INTEGER, OCTETSTRING, SEQUENCE } = asn1.Type;

export type Asn1 = forge.asn1.Asn1;

/** The types of the first fields of each structure. An earlier entry wins. */
const LEADING_FIELD_TYPES = {
  certificate: [SEQUENCE, SEQUENCE, BITSTRING], // RFC 5280 §4.1
  encryptedPkcs8Key: [SEQUENCE, OCTETSTRING], // RFC 5958 §3
  pkcs8Key: [INTEGER, SEQUENCE, OCTETSTRING], // RFC 5958 §2
  pkcs1Key: [INTEGER, INTEGER, INTEGER], // RFC 8017 §A.1.2
  ellipticCurveKey: [INTEGER, OCTETSTRING], // RFC 5915 §3
  pkcs12: [INTEGER, SEQUENCE], // RFC 7292 §4
};

type StructureKind = keyof typeof LEADING_FIELD_TYPES;

export function getFields({ value }: Asn1): Asn1[] {
  return Array.isArray(value) ? value : [];
}

export function createSequence(fields: Asn1[]): Asn1 {
  return asn1.create(asn1.Class.UNIVERSAL, SEQUENCE, true, fields);
}

/** Returns DER as one of node-forge's binary strings. */
export function encodeDer(structure: Asn1): string {
  return asn1.toDer(structure).getBytes();
}

/** Identifies a structure by its content, because file extensions are used interchangeably. */
export function getStructureKind(structure: Asn1): StructureKind | undefined {
  const fields = getFields(structure);
  return (Object.keys(LEADING_FIELD_TYPES) as StructureKind[]).find((kind) =>
    LEADING_FIELD_TYPES[kind].every((type, index) => fields[index]?.type === type),
  );
}

/** Reads the fields of a TBSCertificate of any key type; node-forge parses only RSA ones. */
export function getSignedFields(
  tbsCertificate: Asn1,
): Record<'signatureAlgorithm' | 'issuer' | 'subject' | 'publicKeyInfo', Asn1> {
  const [signatureAlgorithm, issuer, , subject, publicKeyInfo] = getFields(tbsCertificate).filter(
    ({ type }) => type === SEQUENCE,
  );
  if (!signatureAlgorithm || !issuer || !subject || !publicKeyInfo) {
    throw new Error('tbsCertificate has fewer than 5 sequences');
  }
  return { signatureAlgorithm, issuer, subject, publicKeyInfo };
}
