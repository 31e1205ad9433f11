import { importPKCS8, SignJWT, type JWTPayload } from 'jose';

export interface AppleKey {
  id: string;
  /** The contents of the .p8 file. */
  pem: string;
}

export const signAppleToken = async (key: AppleKey, claims: JWTPayload): Promise<string> =>
  new SignJWT(claims)
    .setProtectedHeader({ alg: 'ES256', kid: key.id, typ: 'JWT' })
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(key.pem, 'ES256'));
