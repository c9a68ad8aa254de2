import type { ProjectOptions } from '@/lib/project-options';

export interface OptionProps {
  options: ProjectOptions;
  onChange: (changes: Partial<ProjectOptions>) => void;
}
