import type { SymbolId } from '@cad-gis-field/core/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow, Sheet } from '@/components';
import { SymbolChoice } from '@/components/layers/SymbolChoice';
import { chooseTool } from '@/store/drawing/drafting';
import { inOrder, useDrawingStore, type Tool } from '@/store/drawing/drawingStore';
import { setPersonal, useProjectStore } from '@/store/projectStore';
import { TOOL_GLYPHS } from '../dock/glyphs';

/** The tools that do not fit in the dock. */
export function ToolsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const active = useDrawingStore((state) => state.tool);
  const symbolId = useProjectStore((state) => state.personal.symbolId);

  function take(tool: Tool, symbol?: SymbolId): void {
    onClose();
    void inOrder(async () => {
      await chooseTool(tool);
      if (symbol) await setPersonal({ symbolId: symbol });
    });
  }

  return (
    <Sheet title={t('drawing.tools.moreTitle')} contentClassName="gap-0 p-0" onClose={onClose}>
      {(['arc', 'circle', 'text'] as const).map((tool) => (
        <ListRow
          key={tool}
          icon={TOOL_GLYPHS[tool]}
          label={t(`drawing.tools.${tool}`)}
          detail={t(`drawing.toolHints.${tool}`)}
          selected={tool === active}
          onPress={() => take(tool)}
        />
      ))}
      <View className="p-4">
        <SymbolChoice
          label={t('drawing.tools.symbol')}
          value={active === 'symbol' ? symbolId : undefined}
          onChange={(symbol) => take('symbol', symbol)}
        />
      </View>
    </Sheet>
  );
}
