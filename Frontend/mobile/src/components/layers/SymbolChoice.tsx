import { SYMBOL_IDS, type SymbolId } from '@cad-gis-field/core/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '@/theme';
import { SymbolGlyph } from '../SymbolGlyph';
import { TileChoice } from './TileChoice';

interface Props {
  label: string;
  value: SymbolId | undefined;
  onChange: (symbolId: SymbolId) => void;
  color?: string;
}

export function SymbolChoice({ color = colors.ink.DEFAULT, ...choice }: Props): ReactElement {
  const { t } = useTranslation();
  const options = SYMBOL_IDS.map((symbolId) => ({
    value: symbolId,
    label: t(`drawing.symbols.${symbolId}`),
    picture: <SymbolGlyph symbolId={symbolId} size={28} color={color} />,
  }));
  return <TileChoice {...choice} columns={5} options={options} />;
}
