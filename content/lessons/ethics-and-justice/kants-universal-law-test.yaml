takeaway: Kant's test asks whether your plan could still work if everyone followed it, and so exposes making an exception of yourself.
keywords: [Kant, categorical imperative, universal law, maxim, duty, lying, promises, what if everyone did it, deontology]
steps:
  loan:
    title: A harmless lie?
    icon: money-bag
    text: You need money and know that you can never repay it. A rich acquaintance would lend it if you promised, and would hardly notice the loss. The lie might even raise total happiness. Immanuel Kant argued in 1785 that you can see it is wrong without adding up anything.
  world:
    text: First state your **maxim**, the policy behind the act. "When I need money, I will get it by a false promise." Now imagine it as a **universal law**, which everybody follows and everybody knows about. Spread your maxim through the town.
    figure:
      alt: As more of twenty people adopt false promising, the words "I promise to repay" fade from a note, until it is blank.
      drawing:
        height: 170
        sliders:
          share: { label: Following your maxim, min: 5, max: 100, step: 5, value: 5, unit: '%' }
        readouts: { The lender: "{share < 35 ? 'believes you' : share < 100 ? 'hesitates' : 'just laughs'}" }
        svg: |
          <path d="M184 22 H308 V128 L288 148 H184Z" fill=#F7EFDC stroke=#B9A88A/><path d="M308 128 H288 V148Z" fill=#D9CBAA/><g if="share < 100" opacity={1.05 - share/100}><text x=246 y=62 size=17 bold color=black>I promise<br/>to repay</text><path d="M204 116 q10 -22 14 -4 t12 -4 t14 2 h22" stroke=#2F5D9B fill=none/></g><repeat n=20><g transform="translate({22 + (i % 5)*32} {18 + floor(i/5)*39})" fill="{i < share/5 ? 'red-mid' : 'teal-mid'}"><circle r=7/><path d="M-11 26 q0 -18 11 -18 t11 18Z"/></g></repeat>
  what-fails:
    tap: Make false promising universal. On Kant's test, what is the decisive problem?
    figure: world
    answer: Your own lie could no longer work
    wrong:
      The town would be poorer and unhappier: Perhaps so, but that is a utilitarian's reason.
      Your one lie will really cause everyone to copy you: It probably will not. The test is imaginary, and applies even to a secret lie.
    hint: In that world, do you get the money?
    why: Your plan needs promises to be believed, while your law ensures that they are not. You can succeed only as an exception to a rule that you need others to keep.
  parasites:
    match: Each cheat depends on most people not cheating. Match it to what would vanish if it were universal.
    answer:
      Pushing in to be served sooner: An order of waiting
      Copying to get a top grade: Marks that anyone trusts
      Forging notes to buy things: Money that shops accept
      Crying "Emergency!" to get attention: Alarms that people heed
    hint: What practice is each one feeding on?
    why: Each maxim would destroy the very thing that it uses. Kant thought that this shows it to be irrational as well as unfair.
  second-gate:
    text: Some maxims pass that check and fail a second. A world where nobody ever helps anyone could exist. But you could not rationally **want** it, Kant argues, since you will sometimes need help to reach your own goals.
    figure:
      alt: A flow chart. If a maxim could not work for all, never act on it. If it could, but you could not will that world, do not make it your policy. Otherwise it is permitted.
      flow: |
        Could it work for all? -> Never do it @red: no
        Could it work for all? -> Could you will that?: yes
        Could you will that? -> Reject the policy @orange: no
        Could you will that? -> Permitted @green: yes
  gates:
    sort: Order these maxims by how far they get through Kant's two checks.
    figure: second-gate
    answer: [I will lie whenever I want to be believed, I will ignore everyone who is in trouble, I will take a walk when I need to think]
    ends: [Fails first, Passes both]
    hint: Is the universal version impossible, possible but unacceptable to you, or fine?
    why: Universal lying defeats itself. Universal indifference is possible, but would abandon you too. Everyone can take a walk.
  baker:
    tap: '"If everyone became a baker, nobody would grow wheat. So Kant must forbid baking." What is the best reply?'
    answer: The real maxim is to take up a needed job that suits you
    wrong:
      It is fine, since few people actually want to bake: The liar could say that too. The test ignores how many really will.
      It is fine, since bread makes people happy: Kant's test does not turn on pleasant results.
    hint: Would the baker still choose baking in a town full of bakers?
    why: That policy works for everyone at once. But it shows a real difficulty, since the verdict depends on how the maxim is described.
  persons:
    text: Kant called his principle the **categorical imperative**, a command that holds whatever you happen to want. He offered another wording too. Never treat a person **merely as a means**. You may use a taxi driver, who agrees to the deal. Your lender cannot agree to a plan that you are hiding.
  mere-means:
    gap: Of these three, the one who is treated merely as a means is the ___.
    text: A plumber is paid to fix a tap. A volunteer knowingly tests a vaccine. A patient is secretly given an untested drug for research.
    answer: patient
    wrong: [plumber, volunteer]
    hint: All three are useful to someone. Who had no say?
    why: Even if the research saves thousands, the patient has been handled as equipment. Here Kant forbids what a utilitarian might allow.
  door:
    text: The theory has its own hard case. A murderer knocks and asks whether your friend is hiding inside. May you lie?
    reveal: Kant said **no**, even then. Many of his followers disagree, and argue that a maxim of deceiving murderers to protect their victims can pass the test.
