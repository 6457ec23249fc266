import { useState, type ReactNode } from "react";
import { useDebouncedCallback } from "use-debounce";
import { useTranslation } from "@/i18n";
import { IconButton } from "./button";
import { Input, type InputProps } from "./input";

type BoxProps = Omit<InputProps, "label"> & {
  value: string;
  placeholder: string;
  onChangeText: (text: string) => void;
};

export function SearchBox(props: BoxProps): ReactNode {
  const { t } = useTranslation();
  const clear = (
    <IconButton
      icon="close-circle"
      size={18}
      color="muted"
      label={t("common.clearSearch")}
      onPress={() => props.onChangeText("")}
    />
  );
  return (
    <Input
      quiet
      hideLabel
      role="searchbox"
      label={t("common.search")}
      icon="search-outline"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={100}
      trailing={props.value ? clear : null}
      {...props}
    />
  );
}

type Props = {
  value: string | undefined;
  /** Called once the typing pauses, with undefined for an empty box. */
  onChange: (query: string | undefined) => void;
  placeholder: string;
  autoFocus?: boolean;
};

export function SearchField({ value = "", onChange, ...rest }: Props): ReactNode {
  const [text, setText] = useState(value);
  const [seen, setSeen] = useState(value);
  const [sent, setSent] = useState(value);
  const send = useDebouncedCallback((query: string) => {
    setSent(query);
    onChange(query || undefined);
  }, 250);

  // A value that this box did not send, as from "Clear filters", replaces what was typed.
  if (value !== seen) {
    setSeen(value);
    setSent(value);
    if (value !== sent) setText(value);
  }

  const type = (typed: string) => {
    setText(typed);
    send(typed.trim());
  };
  return <SearchBox value={text} onChangeText={type} onSubmitEditing={() => send.flush()} {...rest} />;
}
