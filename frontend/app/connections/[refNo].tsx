import { useLocalSearchParams } from 'expo-router';

import { ApplicationScreen } from '@/components/connections/ApplicationScreen';
import { TrackForm } from '@/components/connections/TrackForm';
import { useApplications } from '@/stores/applications';

/** A reference alone opens nothing: a phone that does not know its mobile asks for it. */
export default function ConnectionScreen() {
  const { refNo } = useLocalSearchParams<{ refNo: string }>();
  const found = useApplications(({ known }) =>
    known.find(({ application }) => application.refNo === refNo),
  );
  return found ? <ApplicationScreen known={found} /> : <TrackForm refNo={refNo} />;
}
