import EmailTemplateEditorScreen from './EmailTemplateEditorScreen';
import EmailTemplatesScreen from './EmailTemplatesScreen';

export default {
  EmailTemplates: EmailTemplatesScreen,
  EmailTemplateEditor: EmailTemplateEditorScreen,
};
