import { useRef, useState } from 'react';

import SignInForm from '../../components/SignInForm';
import Card from '../../components/ui/Card';
import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';
import ScreenScrollView from '../../components/ui/ScreenScrollView';
import { SPACING } from '../../constants/theme';
import useFeedback from '../../hooks/useFeedback';

export default function QuestionSetPreviewScreen({ route }) {
  const { showToast } = useFeedback();
  const [attemptCount, setAttemptCount] = useState(0);
  const scrollView = useRef(null);
  const card = useRef(null);

  const scrollToField = (view) =>
    view.measureLayout(card.current, (_, top) => scrollView.current?.scrollTo({ y: top - SPACING.lg }));

  function resetForm() {
    showToast('That’s all a visitor does. Nothing was saved.');
    setAttemptCount(attemptCount + 1);
    scrollView.current.scrollTo({ y: 0 });
  }

  return (
    <Screen>
      <Header title="Preview" subtitle="Nothing you enter here is saved" />
      <ScreenScrollView ref={scrollView}>
        <Card ref={card}>
          <SignInForm
            key={attemptCount}
            questions={route.params.questions}
            onSubmit={resetForm}
            onInvalid={scrollToField}
          />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
