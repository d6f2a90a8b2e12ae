import {
  buildCitationValues,
  parseCitationValues,
  type CitationContent,
  type CitationValues,
} from '@/domain/citations/citationForm';
import { useForm, type Form } from '@/hooks/useForm';
import { useToday } from '@/hooks/useServiceContext';

export type CitationForm = Form<CitationValues, CitationContent>;

export function useCitationForm(citation: Partial<CitationContent> = {}): CitationForm {
  const currentYear = useToday().year;
  return useForm(buildCitationValues(citation), (values) =>
    parseCitationValues(values, currentYear),
  );
}
