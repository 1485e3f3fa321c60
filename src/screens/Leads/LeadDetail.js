import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';

import AnswerSection from './AnswerSection';
import ContactCard from './ContactCard';
import FollowUpSection from './FollowUpSection';
import LeadActions from './LeadActions';
import LeadStatusBanner from './LeadStatusBanner';
import MoveVisitorSheet from './MoveVisitorSheet';
import NotesSection from './NotesSection';
import OtherVisitSection from './OtherVisitSection';
import SignInSection from './SignInSection';
import Banner from '../../components/ui/Banner';
import Header from '../../components/ui/Header';
import IconButton from '../../components/ui/IconButton';
import Screen from '../../components/ui/Screen';
import ScreenScrollView from '../../components/ui/ScreenScrollView';
import useNow from '../../hooks/useNow';
import { useCollection } from '../../hooks/useRecords';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { listAnswers } from '../../lib/answers';
import { getLocation, listOtherVisits } from '../../lib/leadRows';
import { getFullName, joinDetails } from '../../lib/text';
import { formatDateTime } from '../../lib/time';

/** `records` is from useLeadRecords. */
export default function LeadDetail({ visitor, records }) {
  const navigation = useNavigation();
  const visitors = useCollection('visitors');
  const now = useNow();
  const isOnline = useIsOnline();
  const notesRef = useRef(null);
  const [isMoveVisible, setIsMoveVisible] = useState(false);

  const openHouse = records.openHouses.get(visitor.openHouseId);
  const { street, timeZone } = getLocation(openHouse, records.listings);
  const answers = listAnswers(visitor, records.questions, records.questionSets.get(openHouse?.questionSetId));
  const otherVisits = useMemo(() => listOtherVisits(visitor, visitors), [visitor, visitors]);
  const showMoveSheet = () => setIsMoveVisible(true);

  return (
    <Screen>
      <Header
        title={getFullName(visitor)}
        subtitle={joinDetails(street, formatDateTime(visitor.createdAt, timeZone, now))}
      >
        <IconButton
          icon="create-outline"
          label="Edit visitor"
          onPress={() => navigation.navigate('LeadEditor', { visitorId: visitor.id })}
        />
      </Header>
      <ScreenScrollView>
        <LeadStatusBanner visitor={visitor} hasOpenHouse={Boolean(openHouse)} onMove={showMoveSheet} />
        <ContactCard visitor={visitor} />
        <NotesSection ref={notesRef} visitor={visitor} />
        {/* Below the rating and the notes, so that neither moves when an edit makes it appear. */}
        {visitor.syncState === 'pending' && !isOnline && (
          <Banner
            tone="warning"
            icon="cloud-offline-outline"
            message="Saved on this device. It uploads when you’re back online."
          />
        )}
        <AnswerSection answers={answers} />
        <FollowUpSection visitor={visitor} otherVisits={otherVisits} records={records} timeZone={timeZone} />
        <OtherVisitSection visits={otherVisits} records={records} />
        <SignInSection visitor={visitor} street={street} timeZone={timeZone} />
        <LeadActions
          visitor={visitor}
          hasOpenHouse={Boolean(openHouse)}
          onMove={showMoveSheet}
          saveNotes={() => notesRef.current.saveNotes()}
        />
      </ScreenScrollView>
      <MoveVisitorSheet visitorIds={[visitor.id]} isVisible={isMoveVisible} onClose={() => setIsMoveVisible(false)} />
    </Screen>
  );
}
