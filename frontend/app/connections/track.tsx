import { TrackForm } from '@/components/connections/TrackForm';

export default function TrackScreen() {
  return <TrackForm />;
}
