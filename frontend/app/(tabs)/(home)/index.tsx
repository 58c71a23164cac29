import { Home } from '@/components/home/Home';
import { Welcome } from '@/components/home/Welcome';
import { useIsSignedIn } from '@/stores/session';

export default function HomeScreen() {
  return useIsSignedIn() ? <Home /> : <Welcome />;
}
