takeaway: Propp showed that many different folktales share one sequence of actions, once each action is defined by what it does for the plot.
keywords: [Vladimir Propp, folktale, fairy tale, functions, structuralism, morphology, plot formula, donor, villain]
steps:
  four-gifts:
    title: Four tales, or one?
    text: In 1928 Vladimir Propp set four moments from Russian tales side by side. Collectors had been filing such tales by their contents, under eagles, horses or rings. Slide through them, and watch for what does not change.
    figure:
      alt: A tsar gives an eagle, an old man a horse, a sorcerer a boat and a princess a ring. Each time, the gift takes the hero to another kingdom.
      drawing:
        height: 124
        sliders:
          tale: { label: Tale, min: 1, max: 4, step: 1, value: 1 }
        let: { givers: [crown, old-man, man-mage, princess], giverNames: [A tsar, An old man, A sorcerer, A princess], gifts: [eagle, horse, sailboat, ring], giftNames: [an eagle, a horse, a boat, a ring] }
        svg: |
          <rect x=4 y=26 w=76 h=90 rx=10 color=orange/><rect x=122 y=26 w=72 h=90 rx=10 color=teal/><arrow from=84,62 to=118,62/><text x=101 y=13 bold>gives the hero</text><arrow from=198,62 to=244,62/><text x=230 y=13 bold>which takes him to</text><icon name=castle x=280 y=58 size=48/><text x=280 y=101 size=12>another<br/>kingdom</text><icon name={givers[tale-1]} x=42 y=60 size=46/><text x=42 y=100 size=12>{giverNames[tale-1]}</text><icon name={gifts[tale-1]} x=158 y=60 size=46/><text x=158 y=100 size=12>{giftNames[tale-1]}</text>
  fifth:
    tap: Compare the four tales. Which new episode has the same structure?
    figure: four-gifts
    answer: A frog gives a girl a carpet that flies her overseas
    wrong:
      A tsar shoots an eagle that is flying over his kingdom: The cast is familiar, but the action is different.
      A princess gives the hero a ring at their wedding: The giver and the gift match, but this ring takes him nowhere.
    hint: Ignore the nouns, and keep the verbs.
    why: The people and objects are variables. The constant is that the hero receives something that gets him to his goal.
  functions:
    text: Propp called such a constant a **function**, an action defined by its consequence for the plot. In a hundred wonder tales he found just 31, and gave each a symbol. No tale has them all. But, he claimed, those present keep the **same order**.
    figure:
      alt: Eight of Propp's functions in order. Villainy A, departure up-arrow, test D, magical gift F, struggle H, victory I, return down-arrow and wedding W. Three example tales each use some of them, in that order.
      caption: Eight of the 31, with three invented tales.
      drawing:
        height: 226
        let: { symbols: [A, ↑, D, F, H, I, ↓, W], names: [Villainy, Departure, Test by a donor, Magical gift, Struggle, Victory, Return, Wedding], present: [1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 0, 0, 1, 1, 0, 1, 1, 1, 1, 1, 1, 1, 1, 0], hues: [blue, orange, teal] }
        svg: |
          <repeat n=8><text x=18 y={40 + i*25} bold size=15>{symbols[i]}</text><text x=38 y={40 + i*25} anchor=start>{names[i]}</text></repeat><repeat n=3 as=j><text x={178 + j*56} y=12 bold color={hues[j]}>Tale {j+1}</text><path d="M{178 + j*56} 28 V222" color={hues[j]} sw=2/><repeat n=8><circle if="present[j*8+i] == 1" cx={178 + j*56} cy={40 + i*25} r=8 fill={hues[j]}-mid/></repeat></repeat>
  encode:
    gap: Geese steal a boy. His sister sets out, is asked for help by a mouse, earns a magic comb and brings the boy home without a fight. In these symbols, her tale is ___.
    figure: functions
    answer: A ↑ D F ↓
    wrong: [A ↑ H I ↓, A ↑ F D ↓, A ↑ D F W]
    hint: Translate one clause at a time, keeping the order.
    why: Villainy, departure, test, gift, return. Struggle, victory and wedding are skipped, but nothing is out of sequence.
  constraint:
    text: The claim about order is a strong one. Given n functions, each used at most once, the number of ways to make a plot from k of them shrinks by a factor of k! when the order is fixed. A teller need only choose what to leave out.
    formula:
      - \text{any order} &= \frac{n!}{(n-k)!}
      - \text{fixed order} &= \frac{n!}{k!\,(n-k)!}
    spoken: In any order the number of plots is n factorial over the factorial of the difference n minus k. In a fixed order there are n choose k.
  count-plots:
    estimate: From 8 functions, there are 6,720 ways to pick 5 and arrange them in any order. How many of these plots obey Propp's fixed order?
    answer: 56
    unit: plots
    tolerance: 0
    hint: Five things can be arranged in 5 × 4 × 3 × 2 × 1 ways, and only one arrangement is allowed.
    why: Each set of five has 120 orders, of which one is allowed, and 6,720 ÷ 120 = 56. The theory forbids over 99% of the possibilities, so real tales can test it.
  roles:
    text: Characters, too, are defined only by what they do. Propp found seven **roles**, the hero, villain, donor, helper, dispatcher, false hero, and the sought-for person with her father. The witch Baba Yaga is a villain when she steals a child, and a donor when she tests a visitor and gives him a horse.
  spy-film:
    match: Match each character in a spy film to a role from Propp.
    answer:
      The chief who assigns the mission: Dispatcher
      The engineer who issues the gadgets: Donor
      The colleague who claims the credit: False hero
      The kidnapped scientist: Sought-for person
    hint: Go by what each does for the plot.
    why: The gadget is the magic ring. Seeking a system beneath varied surfaces became the programme of structuralism.
  spy-order:
    sort: Put these scenes from a spy film in Propp's order.
    answer: [A satellite is stolen, The agent flies out, A contact tests her and hands over a device, She fights the mastermind, She comes home]
    hint: Name the function of each scene first.
    why: Villainy, departure, test and gift, struggle, return.
  critique:
    tap: A student makes every novel fit Propp by calling any problem a "villainy" and any idea a "magical gift". What has gone wrong?
    answer: The scheme now excludes nothing
    wrong:
      The scheme now has too few functions: Adding more would make fitting even easier.
      Nothing, since Propp's claim was about all stories: He made it for one kind of folktale, and even there had to allow exceptions.
    hint: What made the original claim informative?
    why: A pattern that any text can match says nothing about this one. Even used strictly, it shows what tales share, and not why one telling is better.
