interface Login {
  email: string;
  password: string;
  displayName: string;
}

interface SignUpReply {
  localId: string;
  idToken: string;
  error?: { message: string };
}

/** Makes an account in the Auth emulator, an anonymous one if no login is given. */
export async function signUp(authHost: string, login?: Login): Promise<SignUpReply> {
  const url = `http://${authHost}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=dev`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ ...login, returnSecureToken: true }),
  });
  return response.json();
}

export async function ensureLogin(authHost: string, login: Login): Promise<void> {
  const { error } = await signUp(authHost, login);
  if (error && error.message !== 'EMAIL_EXISTS') {
    throw new Error(`Could not create ${login.email}: ${error.message}`);
  }
}
