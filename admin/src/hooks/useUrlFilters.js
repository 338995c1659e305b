import { useSearchParams } from 'react-router';
import { PAGE_SIZE } from '../utils/paging.js';

function parsePage(text) {
  const page = Number(text);
  return Number.isInteger(page) && page >= 1 ? page : 1;
}

/**
 * Keeps a table's filters and page in the query string, so that they survive a
 * reload and can be shared. `defaultFilters` applies to absent keys.
 */
export function useUrlFilters(defaultFilters, { pageKey = 'page' } = {}) {
  const [searchParams, setSearchParams] = useSearchParams();
  const defaultValues = { ...defaultFilters, [pageKey]: '' };
  const page = parsePage(searchParams.get(pageKey));
  const filters = Object.fromEntries(
    Object.entries(defaultFilters).map(([key, defaultValue]) => [
      key,
      searchParams.get(key) ?? defaultValue,
    ]),
  );

  function updateSearchParams(values) {
    const nextParams = new URLSearchParams(searchParams);
    for (const [key, value] of Object.entries(values)) {
      if (value === '' && defaultValues[key] === '') {
        nextParams.delete(key);
      } else {
        nextParams.set(key, value);
      }
    }
    setSearchParams(nextParams, {
      replace: true,
      preventScrollReset: true,
      flushSync: true,
    });
  }

  return {
    filters,
    setFilters: values => updateSearchParams({ ...values, [pageKey]: '' }),
    pagination: {
      page,
      setPage: nextPage => updateSearchParams({ [pageKey]: nextPage }),
    },
    queryParams: { ...filters, page, pageSize: PAGE_SIZE },
  };
}
