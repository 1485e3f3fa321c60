import QuestionSetEditorScreen from './QuestionSetEditorScreen';
import QuestionSetPreviewScreen from './QuestionSetPreviewScreen';
import QuestionSetsScreen from './QuestionSetsScreen';

export default {
  QuestionSets: QuestionSetsScreen,
  QuestionSetEditor: QuestionSetEditorScreen,
  QuestionSetPreview: QuestionSetPreviewScreen,
};
