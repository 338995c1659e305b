import EditedRecordLoader from '../../components/EditedRecordLoader.jsx';
import DocumentSettingEditor from './DocumentSettingEditor.jsx';

export default function DocumentSettingPage() {
  return (
    <EditedRecordLoader collection="document-settings">
      {setting => <DocumentSettingEditor key={setting?.id} setting={setting} />}
    </EditedRecordLoader>
  );
}
