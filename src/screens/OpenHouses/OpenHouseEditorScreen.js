import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import FollowUpFields from './FollowUpFields';
import ListingField from './ListingField';
import QuestionSetField from './QuestionSetField';
import ScheduleFields from './ScheduleFields';
import useOpenHouseForm from './useOpenHouseForm';
import MissingRecordScreen from '../../components/MissingRecordScreen';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';
import ScreenScrollView, { KEYBOARD_CLEARANCE } from '../../components/ui/ScreenScrollView';
import SectionLabel from '../../components/ui/SectionLabel';
import TextField from '../../components/ui/TextField';
import { FREE_OPEN_HOUSE_LIMIT } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import useNow from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecords';
import { getScheduleWarning } from '../../lib/openHouseDraft';
import { MONTH_NAMES, toWallClock } from '../../lib/time';
import common from '../../styles/common';
import { useThemedStyles } from '../../styles/useTheme';

const FOOTER_HEIGHT = 76;

export default function OpenHouseEditorScreen({ route: { params = {} } }) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const now = useNow();
  const stored = useRecord('openHouses', params.openHouseId);
  const { draft, openHouse, errors, isOverLimit, updateDraft, saveDraft } = useOpenHouseForm(params);
  const scrollRef = useRef(null);
  const noticeRef = useRef(null);
  const delayRef = useRef(null);

  if (params.openHouseId && !stored) return <MissingRecordScreen noun="open house" />;

  async function submitForm() {
    const invalidField = await saveDraft();
    if (invalidField === 'listingId') scrollRef.current?.scrollTo({ y: 0 });
    if (invalidField === 'notice') noticeRef.current?.focus();
    if (invalidField === 'delayText') delayRef.current?.focus();
  }

  const scheduleWarning = getScheduleWarning(openHouse, stored, now);
  const monthName = MONTH_NAMES[toWallClock(openHouse.startsAt, openHouse.timeZone).getUTCMonth()];

  return (
    <Screen>
      <Header variant="close" title={stored ? 'Edit open house' : 'New open house'} />
      <ScreenScrollView ref={scrollRef} bottomOffset={KEYBOARD_CLEARANCE + FOOTER_HEIGHT}>
        <Card style={common.stack}>
          <ListingField
            listingId={draft.listingId}
            error={errors.listingId}
            onChange={(listingId) => updateDraft({ listingId })}
          />
          <ScheduleFields schedule={draft.schedule} onChange={(schedule) => updateDraft({ schedule })} />
          {scheduleWarning ? <Banner tone="warning" message={scheduleWarning} /> : null}
          {isOverLimit && (
            <Banner
              tone="warning"
              icon="lock-closed"
              message={`You’ve used your ${FREE_OPEN_HOUSE_LIMIT} free open houses for ${monthName}. Pick another month, or go on to see Premium.`}
            />
          )}
        </Card>

        <SectionLabel label="Sign-in form" />
        <Card style={common.stack}>
          <QuestionSetField
            questionSetId={openHouse.questionSetId}
            onChange={(questionSetId) => updateDraft({ questionSetId })}
          />
          <TextField
            ref={noticeRef}
            label="Notice (optional)"
            placeholder="An agency disclosure, or cameras on site"
            hint="Visitors see it on the form, and it’s kept with each sign-in."
            multiline
            value={draft.notice}
            error={errors.notice}
            onChangeText={(notice) => updateDraft({ notice })}
            inputStyle={styles.notice}
          />
        </Card>

        <SectionLabel label="Follow-up email" />
        <FollowUpFields
          draft={draft}
          openHouse={openHouse}
          delayError={errors.delayText}
          delayRef={delayRef}
          onChange={updateDraft}
        />
      </ScreenScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}>
          <View style={common.column}>
            <Button label={stored ? 'Save changes' : 'Create open house'} onPress={submitForm} />
          </View>
        </View>
      </KeyboardStickyView>
    </Screen>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    notice: { minHeight: 76 },
    footer: { paddingTop: SPACING.md, borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  });
