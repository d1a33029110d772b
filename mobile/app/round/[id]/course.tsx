// The organizer fixes the course's name, pars and indexes, before or during play.
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { CourseForm } from '@/components/setup/CourseForm';
import { submit } from '@/lib/round/actions';
import { useCurrentRound } from '@/lib/round/currentRound';

export default function CourseScreen(): ReactElement {
  const { round, viewer } = useCurrentRound();
  if (!viewer.isOrganizer || round.status === 'finished')
    return <Redirect href={`/round/${round.id}/card`} />;
  return (
    <CourseForm
      course={round}
      back={{ href: `/round/${round.id}` }}
      onSave={(course) => {
        const outcome = submit(round.id, { type: 'course.edit', course });
        return outcome.status === 'refused' ? outcome.error : null;
      }}
    />
  );
}
