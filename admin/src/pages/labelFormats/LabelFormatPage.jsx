import { useGetMastersQuery } from '../../api/collectionsApi.js';
import EditedRecordLoader from '../../components/EditedRecordLoader.jsx';
import QueryResult from '../../components/QueryResult.jsx';
import LabelFormatEditor from './LabelFormatEditor.jsx';

export default function LabelFormatPage() {
  const mastersQuery = useGetMastersQuery();

  return (
    <QueryResult query={mastersQuery}>
      {masters => (
        <EditedRecordLoader collection="label-formats">
          {labelFormat => (
            <LabelFormatEditor
              key={labelFormat?.id}
              labelFormat={labelFormat}
              masters={masters}
            />
          )}
        </EditedRecordLoader>
      )}
    </QueryResult>
  );
}
