import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProgramDetailScreen } from '@/components/programs/program-detail-screen';
import { NotFoundScreen } from '@/components/shared/not-found-screen';
import { PROGRAM_IDS } from '@/lib/domain/programs';

export default function ProgramRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const programId = PROGRAM_IDS.find((candidate) => candidate === id);
  return programId ? <ProgramDetailScreen programId={programId} /> : <NotFoundScreen />;
}
