import useKiosk from './useKiosk';
import Badge from '../../components/ui/Badge';
import Banner from '../../components/ui/Banner';

const NOTICES = {
  active: {
    badge: { label: 'Practice – nothing is saved', tone: 'highlight', icon: 'school-outline' },
    banner: {
      message: 'This is a practice run, so nothing is saved. Here for the open house? Please ask the host.',
      tone: 'warning',
      icon: 'school-outline',
    },
  },
  over: {
    badge: { label: 'Practice is over', tone: 'success', hasDot: true },
    banner: { message: 'The open house has started, so every sign-in is now saved.', tone: 'success' },
  },
};

/** Says that the kiosk is in a practice run, or that the run has just ended. `variant` is badge or banner. */
export default function PracticeNotice({ variant, style }) {
  const notice = NOTICES[useKiosk().practiceState];
  if (!notice) return null;
  return variant === 'badge' ? <Badge {...notice.badge} style={style} /> : <Banner {...notice.banner} style={style} />;
}
