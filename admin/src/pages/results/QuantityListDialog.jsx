import { Select } from '@mantine/core';
import { renderQuantityListHtml } from '@tallybay/domain';
import { useState } from 'react';
import { useGetQuantityListQuery } from '../../api/collectionsApi.js';
import Dialog from '../../components/Dialog.jsx';
import DocumentPreview from '../../components/DocumentPreview.jsx';
import QueryResult from '../../components/QueryResult.jsx';
import { createOptions } from '../../utils/selectOptions.js';
import { LAYOUT_TITLES } from '../documentSettings/documentLayouts.js';

export default function QuantityListDialog({ collection, id, onClose }) {
  const query = useGetQuantityListQuery({ collection, id });
  const [selectedLayout, setSelectedLayout] = useState(null);

  function renderPreview({ documentSetting, ...quantityList }) {
    const layout = selectedLayout ?? documentSetting.layout;
    const html = renderQuantityListHtml({
      ...quantityList,
      documentSetting: { ...documentSetting, layout },
      printedAt: new Date(query.fulfilledTimeStamp),
    });
    return (
      <DocumentPreview
        title="Quantity list"
        html={html}
        paper={documentSetting.paper}
      >
        <Select
          label="Layout"
          data={createOptions(LAYOUT_TITLES)}
          value={layout}
          onChange={setSelectedLayout}
        />
      </DocumentPreview>
    );
  }

  return (
    <Dialog title="Quantity list" size={850} onClose={onClose}>
      <QueryResult query={query}>{renderPreview}</QueryResult>
    </Dialog>
  );
}
