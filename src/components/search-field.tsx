import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { IconButton } from "./icon-button";
import { TextField } from "./text-field";

interface SearchFieldProps {
  readonly label: string;
  readonly query: string;
  readonly onChange: (query: string) => void;
}

export function SearchField({ label, query, onChange }: SearchFieldProps): ReactElement {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon={Search}
      value={query}
      onChangeText={onChange}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      trailing={
        query !== "" && (
          <IconButton
            icon={X}
            iconSize={18}
            color="textSecondary"
            label="Clear search"
            onPress={() => onChange("")}
          />
        )
      }
    />
  );
}
