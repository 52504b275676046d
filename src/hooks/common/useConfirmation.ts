import { useTranslation } from 'react-i18next';
import type { ConfirmationOptions } from '../../services/dialogs';
import { useServices } from '../../services/ServicesContext';

type ConfirmationRequest = Omit<ConfirmationOptions, 'cancelLabel'> & {
  cancelLabel?: string;
  onConfirm: () => void;
};

/** Returns a function that shows the system's confirmation dialog. */
export function useConfirmation(): (request: ConfirmationRequest) => void {
  const { t } = useTranslation();
  const { dialogs, reportError } = useServices();

  return ({ onConfirm, cancelLabel = t('common.cancel'), ...options }) => {
    dialogs
      .requestConfirmation({ ...options, cancelLabel })
      .then((isConfirmed) => {
        if (isConfirmed) onConfirm();
      })
      .catch(reportError);
  };
}
