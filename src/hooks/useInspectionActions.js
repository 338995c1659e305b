import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  closeInspection,
  deleteInspection,
  discardInspection,
  editInspection,
  reopenInspection,
} from '../store';
import { showErrorToast, showSuccessToast } from '../utils/toasts';

// Back from a closed inspection's Summary must not lead to Scan.
function removeScanRoute(state) {
  const routes = state.routes.filter(route => route.name !== 'CaseScan');
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

/**
 * Runs the actions of Summary. `dialog` is `{ name, failure }` or null; a dialog
 * stays open when its action fails, so that typed text isn't lost.
 */
export function useInspectionActions(inspectionId) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [dialog, setDialog] = useState(null);

  function submitDialog(thunk, successMessage, onSuccess) {
    const { failure } = dispatch(thunk);
    if (failure) {
      setDialog(current => current && { ...current, failure });
      return;
    }
    setDialog(null);
    showSuccessToast(successMessage);
    onSuccess?.();
  }

  function navigateToHome() {
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  function navigateToScan(openInspectionId) {
    setDialog(null);
    navigation.replace('CaseScan', { inspectionId: openInspectionId });
  }

  function submitReopen() {
    const { failure } = dispatch(reopenInspection(inspectionId));
    if (!failure) {
      navigateToScan(inspectionId);
    } else if (failure.code === 'openInspectionExists') {
      setDialog({ name: 'openInspection', failure });
    } else {
      showErrorToast(failure.message);
    }
  }

  return {
    dialog,
    openDialog: name => setDialog({ name }),
    closeDialog: () => setDialog(null),
    navigateToHome,
    navigateToScan,
    submitReopen,
    submitEdit: details =>
      submitDialog(
        editInspection({ inspectionId, ...details }),
        'Changes saved',
      ),
    submitClose: differenceReason =>
      submitDialog(
        closeInspection({ inspectionId, differenceReason }),
        'Inspection closed',
        () => navigation.dispatch(removeScanRoute),
      ),
    submitDiscard: () =>
      submitDialog(
        discardInspection(inspectionId),
        'Inspection discarded',
        navigateToHome,
      ),
    submitDelete: () =>
      submitDialog(
        deleteInspection(inspectionId),
        'Inspection deleted',
        navigateToHome,
      ),
  };
}
