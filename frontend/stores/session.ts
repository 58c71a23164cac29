import { create } from 'zustand';

/** `startUp` mirrors the token to secure storage, and wipes the user's data when it goes. */
export const useSession = create<{ token: string | null }>(() => ({ token: null }));

export const useIsSignedIn = () => useSession(({ token }) => token !== null);

export const beginSession = (token: string) => useSession.setState({ token });
export const endSession = () => useSession.setState({ token: null });
