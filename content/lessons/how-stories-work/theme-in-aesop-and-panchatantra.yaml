takeaway: A theme is what a story suggests about life, and you find it by removing the particulars and asking which choices lead to which ending.
keywords: [theme, moral, fable, Aesop, Panchatantra, meaning, message, tortoise and hare, lion and mouse]
steps:
  two-fables:
    title: Two stories, or one?
    text: In Aesop's Greek fable, a lion spares a mouse, who later gnaws him out of a net. In India's *Panchatantra*, elephants agree not to trample some mice, who later gnaw through their ropes. What stays when you remove the animals?
    reveal: An idea, that **even the mighty may need the small**. Such an idea is a **theme**.
    figure:
      alt: Two rows follow the same three steps. A lion, or an elephant, spares a mouse, is trapped, and is freed by the mouse.
      drawing:
        height: 190
        let: { giants: [lion, elephant] }
        svg: |
          <g bold><text x=52 y=18>Strong<br/>spares weak</text><text x=160 y=18>Strong<br/>is trapped</text><text x=268 y=18>Weak<br/>frees strong</text></g>
          <repeat n=2 as=row><g transform="translate(0 {42 + row*74})">
            <repeat n=3><rect x={3 + i*108} w=98 h=68 rx=8 fill="{row == 0 ? '#FCE7BE' : '#D5ECD0'}"/><icon name={giants[row]} x={(i == 1 ? 52 : 38) + i*108} y=34 size=48/><icon if="i != 1" name=mouse x={82 + i*108} y=48 size=26/></repeat>
            <repeat n=4><path d="M{139 + i*14} 7 v54 M131 {13 + i*14} h58" stroke=#6B4428/></repeat>
            <path d="M230 62 q10 -7 22 0 M262 63 q8 -6 18 -3" fill=none stroke=#6B4428 sw=2.5/>
          </g></repeat>
  same-theme:
    tap: A mighty lion spares a mouse, who later saves his life. Which story shares that theme?
    answer: A surgeon is kind to a porter, who later saves her career
    wrong:
      A lion escapes from a zoo and is chased across a city: It shares an animal, but no idea.
      A mouse outwits a cat and steals all the cheese: The small one wins here, but no kindness is repaid.
      Two mighty kings help each other to win a war: They are equals, so the surprise of a small helper is missing.
    hint: Ignore who the characters are, and look at how they stand to each other.
    why: Someone powerful treats someone humble well, and turns out to need them. A theme can travel to a story with no animals in it at all.
  topic-or-theme:
    icon: thought-balloon
    text: '"Kindness" is only a **topic**. A theme says something about the topic, so it takes a whole sentence, one that a person could disagree with. It also leaves out the names. If your sentence still has a mouse in it, you are retelling the **plot**.'
  golden-goose:
    match: A farmer's goose lays one golden egg a day. He cuts it open to get them all, and finds nothing. Match each description to its kind.
    answer:
      Greed: Topic
      A man kills his goose and loses his gold: Plot
      Grabbing for more can cost you what you have: Theme
    hint: Which one makes a claim about life in general?
    why: The topic names a subject and the plot reports one case. The theme could apply equally to a gambler or a fishing fleet.
  change-the-ending:
    text: Where does a theme come from? Largely from **what the ending rewards**. A boastful hare races a tortoise, and is so far ahead that he takes a nap. Keep all that, and try three different endings.
    figure:
      alt: In ending 1 the tortoise plods past the sleeping hare and wins. In ending 2 the hare wakes late and still wins easily. In ending 3 the tortoise stops to wake the hare and they finish happily together.
      drawing:
        height: 190
        sliders:
          ending: { label: Ending, min: 1, max: 3, step: 1, value: 1 }
        let:
          hareXs: [74, 280, 276]
          tortoiseXs: [276, 150, 268]
          notes: [The tortoise plods past and wins, The hare wakes late and still wins easily, 'The tortoise wakes him, and they finish as friends']
        svg: |
          <rect w=320 h=138 fill=#CDE9FB/><path d="M0 64 Q90 40 180 62 T320 56 V138 H0Z" fill=#8CC06C/><rect y=82 w=320 h=48 fill=#D9B97F/><icon name=deciduous-tree x=44 y=46 size=72/>
          <repeat n=12><rect x={236 + (i%2)*8} y={82 + floor(i/2)*8} w=8 h=8 fill="{(i + floor(i/2))%2 == 0 ? 'white' : 'black'}"/></repeat><path d="M244 82 V30" stroke=#5A4A40 sw=3/><path d="M245 30 l26 9 l-26 9Z" fill=#D8402F/>
          <icon name=rabbit x={hareXs[ending - 1]} y=78 size=44 flip/><icon name=turtle x={tortoiseXs[ending - 1]} y=108 size=42 flip/>
          <icon if="ending == 1" name=zzz x=106 y=48 size=24/><icon if="ending == 3" name=red-heart x=300 y=44 size=22/>
          <box x=160 y=166 w=312 h=42 color=green>{notes[ending - 1]}</box>
  three-themes:
    match: Try all three endings of the race. Which theme does each create?
    figure: change-the-ending
    answer:
      Ending 1: Steady effort beats careless talent
      Ending 2: Life unfairly favours the gifted
      Ending 3: Some things matter more than winning
    hint: In each version, see which behaviour turns out well.
    why: The characters and the topic never changed. By deciding how things turn out, a storyteller makes a claim about how the world works.
  mongoose:
    icon: snake
    text: Here is a darker tale from the *Panchatantra*. A mother leaves her baby with the family's mongoose. She returns to find its mouth bloody, and kills it in a rage. Then she finds the baby safe, beside a dead snake.
  mongoose-theme:
    gap: A mother kills a bloodstained mongoose, then learns that it had saved her baby from a snake. The tale warns against ___.
    answer: acting before you know the facts
    wrong: [trusting animals with children, risking your life for others, forgiving too easily]
    hint: Find the choice that she would give anything to take back.
    why: The mongoose deserved her trust, and one look into the room would have shown it. The same plot is told in Wales about a hound named Gelert.
  climb-to-theme:
    sort: Order these statements from the bare plot to the broadest theme.
    answer:
      - A shepherd boy cries "Wolf!" for fun and is later ignored
      - A child who raises false alarms is not believed
      - Anyone who tells lies will lose people's trust
    ends: [Most particular, Most general]
    hint: At each step, another detail should drop away.
    why: Removing the wolf, and then the child and the alarm, leaves a claim that fits a newspaper or a government just as well.
  beyond-morals:
    icon: books
    text: A fable often states one tidy **moral**. A novel usually explores several themes and leaves you to put them into words, so readers can fairly differ. Support your version with what you can now spot, such as the conflict, the arc, the symbols and the ending.
