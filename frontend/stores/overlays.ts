import { create } from 'zustand';

export interface Question {
  title: string;
  body: string;
  confirmLabel: string;
  /** For when "Cancel" could be misread, as it is when cancelling something. */
  dismissLabel?: string;
  isDestructive?: boolean;
}

interface Overlays {
  question: (Question & { answer: (agreed: boolean) => void }) | null;
  isEmergencyOpen: boolean;
  /** The height of the visible tab bar and footer, which floating things stay above. */
  bottomBars: number;
}

export const useOverlays = create<Overlays>(() => ({
  question: null,
  isEmergencyOpen: false,
  bottomBars: 0,
}));

export const coversScreen = ({ question, isEmergencyOpen }: Overlays) =>
  isEmergencyOpen || question !== null;

export const openEmergencySheet = () => useOverlays.setState({ isEmergencyOpen: true });
export const closeEmergencySheet = () => useOverlays.setState({ isEmergencyOpen: false });
export const setBottomBars = (bottomBars: number) => useOverlays.setState({ bottomBars });

/** Our own dialog, because the system's would cover the emergency button. */
export function confirm(question: Question, onAgree: () => void): void {
  const answer = (agreed: boolean) => {
    useOverlays.setState({ question: null });
    if (agreed) onAgree();
  };
  useOverlays.setState({ question: { ...question, answer } });
}
