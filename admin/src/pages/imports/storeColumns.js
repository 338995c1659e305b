export const STORE_COLUMNS = [
  { title: 'Store code', width: 150, renderCell: row => row.storeCode },
  { title: 'Store name', renderCell: row => row.storeName },
];
