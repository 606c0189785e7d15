takeaway: The certainty of retaliation made both superpowers unwilling to choose nuclear war, but the Cuban crisis showed that they could still stumble into one.
keywords: [Cuban Missile Crisis, Cold War, nuclear, deterrence, Kennedy, Khrushchev, Castro, "1962", missiles, hotline]
steps:
  photographs:
    title: October 1962
    text: An American spy plane photographed Soviet nuclear missiles being installed in Cuba. The Soviet leader, Nikita Khrushchev, wanted to protect Fidel Castro's government, which the United States had tried to overthrow. He also had few missiles that could reach America from home, while American ones stood next door in Turkey.
    figure:
      alt: Missiles in western Cuba, with a range of about 2,000 km, could reach Washington and Dallas.
      map:
        region: 14N 106W to 45N 60W
        seaAreas: |
          40.7N 83W; 38N 71.7W; 30.7N 65W; 21.5N 63.7W; 13N 67W; 7N 74W; 4.7N 83W; 7N 92W; 13N 99W; 21.5N 102.3W; 30.7N 101W; 38N 94.3W: Within about 2,000 km @yellow
        places: |
          Missile sites: 22.7N 83W @red
          Washington: 38.9N 77W
          Dallas: 32.8N 96.8W
  first-strike:
    text: The United States had roughly ten times as many long-range warheads, and its generals urged an attack. President Kennedy asked whether they could destroy every missile. They could not promise that. See what is left after a surprise attack on a force of 100 weapons, each able to destroy a city.
    figure:
      alt: A hundred missiles. A slider sets the share destroyed by a first strike. Even at 95%, five remain.
      caption: An example force.
      drawing:
        height: 168
        sliders:
          destroyedShare: { label: Destroyed by a first strike, min: 0, max: 95, step: 5, value: 50, unit: "%" }
        readouts: { Left to strike back: '{100-destroyedShare}' }
        svg: |
          <repeat n=100><path transform="translate({17+floor(i/5)*15} {20+(i%5)*32})" d="M0 -13Q3 -9 3 -4V7L6 13H-6L-3 7V-4Q-3 -9 0 -13Z" fill="{i < destroyedShare ? 'line' : 'red-mid'}"/></repeat>
  ninety:
    estimate: A first strike destroys 90% of these 100 missiles. Half of the survivors reach a city, and each kills 600,000 people. How many of the attacker's people die?
    figure: first-strike
    answer: 3
    unit: million
    tolerance: 0.05
    hint: Count the survivors, then those that get through.
    why: Ten survive and five arrive, killing 3 million. A 90% success is still a catastrophe. This is deterrence, and it needs only enough surviving weapons, not equal numbers.
  stability:
    sort: A force that could be wiped out tempts both sides to fire first. Order these forces by how calm they let leaders be in a crisis.
    answer: [Missiles standing in the open at known sites, Missiles in concrete silos at known sites, Missiles on submarines hidden at sea]
    ends: [Most dangerous, Most stable]
    hint: Ask whether the owner can afford to wait and see.
    why: If your weapons will survive an attack, you need not rush, and the enemy gains nothing by striking. The missiles in Cuba and Turkey were of the most exposed kind.
  blockade:
    text: Kennedy chose a naval blockade, which left Khrushchev time to think. But neither man controlled everything. On 27 October, Soviet officers shot down a spy plane without Moscow's permission. Another strayed over Siberia. And American ships dropped signalling charges on a Soviet submarine, unaware that it carried a nuclear torpedo.
  real-risk:
    tap: By 27 October 1962 both Kennedy and Khrushchev were determined to avoid nuclear war. Why do historians still rate that day as extremely dangerous?
    answer: A subordinate's act could be mistaken for a leader's decision
    wrong:
      Each leader believed that his country would escape unharmed: Both understood that it would not. That was why they hesitated.
      A treaty obliged them to fight if the blockade lasted a week: There was no such treaty.
      Castro had been given control of the missiles and could fire them: The weapons stayed in Soviet hands.
    hint: Deterrence works on those who choose. Who else had weapons?
    why: Thousands of tired, frightened people held weapons, with poor information. Witnesses say that the submarine's captain thought that war had begun, and that a fellow officer, Vasili Arkhipov, helped to calm him.
  deal:
    text: Alarmed, both leaders settled the next day. Khrushchev withdrew the missiles in return for a public promise not to invade Cuba. Kennedy also agreed to remove the missiles from Turkey, provided that this stayed secret. It was not confirmed for over twenty-five years.
  wrong-lesson:
    gap: Because the trade of missiles in Turkey was kept secret, a generation of Americans overestimated the value of ___ in ending the Cuban crisis.
    answer: refusing to yield
    wrong: [private compromise, saving a rival's face, good luck]
    hint: Picture the outcome with one side's concession hidden.
    why: It looked as though toughness alone had won. The records show two frightened leaders bargaining, which is why access to archives matters.
  remedies:
    match: Match each danger of the nuclear stand-off to a measure that reduced it.
    answer:
      Leaders' messages take hours to arrive: A direct hotline
      A local officer could fire on his own: Coded locks on warheads
      A surprise attack might disarm you: Weapons hidden under the sea
      Each side guesses the other's numbers: Satellites and inspections
    hint: The dangers are delay, loss of control, vulnerability and ignorance.
    why: The superpowers never fought each other directly. Their rivalry went on through other people's wars, in Vietnam, Angola and Afghanistan, where millions died.
