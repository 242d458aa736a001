import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { AlertButton } from 'react-native';
import type { ReportTarget } from '@domain/moderation';
import type { MenuAction } from '@/components/ui/ActionMenuSheet';
import { useServices } from '@/contexts/ServicesContext';
import { useAccountData, useActiveProfile } from '@/contexts/SessionContext';
import { useIsOnline } from '@/hooks/connectivity/useIsOnline';
import { returnToTabs } from '@/utils/navigation';
import { useChangeBlock, type BlockTarget } from './blockMutations';

type SafetyActions = {
  buildReportAction: (target: ReportTarget) => MenuAction;
  /** Confirms, blocks and returns to the tabs, since any open screen may show that profile. */
  buildBlockAction: (target: BlockTarget) => MenuAction;
};

export function useSafetyActions(): SafetyActions {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const hasMultipleProfiles = useAccountData().profiles.length > 1;
  const ownName = useActiveProfile().name;
  const isOnline = useIsOnline();
  const changeBlock = useChangeBlock();

  function confirmBlock(target: BlockTarget): void {
    const buildButton = (text: string, action: 'block' | 'blockForAllProfiles'): AlertButton => ({
      text,
      style: 'destructive',
      onPress() {
        returnToTabs();
        changeBlock({ target, action });
      },
    });
    const blockButtons = hasMultipleProfiles
      ? [
          buildButton(t('safety.block.forThisProfile'), 'block'),
          buildButton(t('safety.block.forAllProfiles'), 'blockForAllProfiles'),
        ]
      : [buildButton(t('safety.block.action'), 'block')];
    dialogs.showAlert(
      t('safety.block.confirmTitle', { name: target.name }),
      t('safety.block.confirmMessage', { ownName }),
      [{ text: t('common.cancel'), style: 'cancel' }, ...blockButtons],
    );
  }

  return {
    buildReportAction: (target) => ({
      label: t('safety.report.action'),
      icon: 'report',
      onPress: () => router.navigate({ pathname: '/report', params: target }),
    }),
    buildBlockAction: (target) => ({
      label: t('safety.block.action'),
      icon: 'block',
      isDestructive: true,
      isDisabled: !isOnline,
      onPress: () => confirmBlock(target),
    }),
  };
}
