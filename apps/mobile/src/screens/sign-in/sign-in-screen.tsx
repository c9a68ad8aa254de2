import { useState } from 'react';

import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import type { SentCode } from './send-code';

export function SignInScreen() {
  const [email, setEmail] = useState('');
  const [sentCode, setSentCode] = useState<SentCode | null>(null);

  return sentCode ? (
    <CodeStep sentCode={sentCode} onCodeSent={setSentCode} onBack={() => setSentCode(null)} />
  ) : (
    <EmailStep email={email} onEmailChange={setEmail} onCodeSent={setSentCode} />
  );
}
