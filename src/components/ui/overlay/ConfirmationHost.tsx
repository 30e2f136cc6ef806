import { useContext, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../Button';
import { answerConfirmation, settleConfirmation, useConfirmationStore } from './confirmationStore';
import { Dialog } from './Dialog';
import { useLayerStore } from './layerStore';
import { LayerContext } from './useLayer';

/** Mounted at the root and in each sheet. The host in the topmost open sheet shows the dialog. */
export function ConfirmationHost(): ReactElement | null {
  const { t } = useTranslation('ui');
  const { id } = useContext(LayerContext);
  const confirmation = useConfirmationStore((state) => state.confirmation);
  const isActiveHost = useLayerStore(({ layers }) => {
    const openSheets = layers.filter((layer) => layer.kind === 'sheet' && layer.phase === 'open');
    return (openSheets.at(-1)?.id ?? null) === id;
  });

  // Delivers the answer if the sheet unmounts during the dialog's exit animation.
  useEffect(() => settleConfirmation, []);

  if (!confirmation) return null;
  const { title, message, tone, icon, confirmLabel, cancelLabel, answer } = confirmation;
  return (
    <Dialog
      visible={isActiveHost && answer === undefined}
      title={title}
      message={message}
      tone={tone}
      icon={icon}
      onClose={() => answerConfirmation(false)}
      onClosed={settleConfirmation}
      footer={
        // When a label needs more than its half, the buttons stack, with the confirmation on top.
        <View className="flex-row flex-wrap-reverse gap-2.5">
          <Button
            variant="outline"
            size="small"
            label={cancelLabel ?? t('cancel')}
            onPress={() => answerConfirmation(false)}
            className="min-w-[45%] shrink grow"
          />
          <Button
            variant={tone === 'danger' ? 'danger' : 'primary'}
            size="small"
            label={confirmLabel}
            onPress={() => answerConfirmation(true)}
            className="min-w-[45%] shrink grow"
          />
        </View>
      }
    />
  );
}
