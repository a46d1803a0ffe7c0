import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../../components/button/button";
import { Card } from "../../../../components/card/card";
import { Chip } from "../../../../components/chip/chip";
import { useChipStyles } from "../../../../components/chip/chipStyles";
import { useBroughtIntoSight } from "../../../../components/page/reveal";
import { Heading, Text } from "../../../../components/text/text";
import { TextField } from "../../../../components/textField/textField";
import { focusView } from "../../../../device/focus";
import { SIDES, findPainArea, painAreas } from "./painAreas";

interface PainPickerProps {
  text: string;
  error: string | undefined;
  /** The athlete has just unfolded it, so it should come into sight. */
  isJustOpened: boolean;
  onChange: (text: string) => void;
  onClear: () => void;
}

export const PainPicker = ({ text, error, isJustOpened, onChange, onClear }: PainPickerProps) => {
  const { t } = useTranslation();
  const chipStyles = useChipStyles();
  const chosen = findPainArea(t, text);
  const sides = chosen?.sides;
  // Again when left and right appear, which makes the card taller.
  const card = useBroughtIntoSight(isJustOpened ? String(Boolean(sides)) : undefined);

  // It takes the place of the button that unfolded it, and so takes the focus too.
  useEffect(() => {
    if (isJustOpened && card.current) focusView(card.current);
  }, [card, isJustOpened]);

  return (
    <View ref={card} tabIndex={-1} collapsable={false}>
      <Card>
        <Heading>{t("pain.title")}</Heading>
        <View style={chipStyles.row}>
          {painAreas(t).map(({ name }) => (
            <Chip
              key={name}
              label={name}
              isSelected={name === chosen?.name}
              onPress={() => onChange(name === chosen?.name ? "" : name)}
            />
          ))}
        </View>
        {sides && <Text kind="quiet">{t("pain.side")}</Text>}
        {sides && (
          <View style={chipStyles.row}>
            {SIDES.map((side) => (
              <Chip
                key={side}
                label={t(`pain.${side}`)}
                isSelected={text === sides[side]}
                onPress={() => onChange(text === sides[side] ? chosen.name : sides[side])}
              />
            ))}
          </View>
        )}
        <TextField
          label={t("pain.label")}
          placeholder={t("pain.own")}
          value={text}
          onChangeText={onChange}
          error={error}
          returnKeyType="done"
        />
        <Button kind="plain" icon="close" label={t("pain.none")} onPress={onClear} />
      </Card>
    </View>
  );
};
