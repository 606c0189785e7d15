takeaway: For Confucius, everyday rituals both express care and train it, so we become good by playing our parts well towards particular people.
keywords: [Confucius, ritual, manners, li, ren, respect, family, China, roles, Analects]
steps:
  dogs:
    title: Is feeding them enough?
    icon: steaming-bowl
    text: A student asked Confucius, in China around 500 BCE, how to be a good son. People think that it means keeping your parents fed, he answered. But even dogs and horses are kept fed. What makes the difference?
    reveal: "**Respect.** And respect shows in how you hand over the bowl."
  li:
    text: The shared forms for showing it are **li**, or ritual. The word covers funerals and state ceremonies, but also greetings, table manners and tone of voice. Like a language, they let one person's attitude reach another. Change the manner, and keep the meal the same.
    figure:
      alt: A young man gives a bowl to a seated elder. At first he stands upright and leaves it on the floor. With more care he bows and offers it at the level of her hands.
      drawing:
        height: 180
        sliders:
          care: { label: Manner, min: 0, max: 10, step: 1, value: 0 }
        readouts: { Food: one bowl, Message: "{care < 4 ? 'you are a chore' : care < 8 ? 'here you are' : 'you matter to me'}" }
        let: { shoulderX: 92 + care*3, shoulderY: 62 + care*1.2, bowlX: 150 + care*2.6, bowlY: "care < 4 ? 148 : 98" }
        svg: |
          <rect w=320 h=180 rx=10 fill=#F1E5CB/><rect y=160 w=320 h=20 fill=#B99A68/><circle cx=176 cy=46 r=30 fill=#DCE8DC stroke=#8A6238 sw=3/><path d="M166 18 V74 M186 18 V74 M148 36 H204 M148 56 H204" stroke=#8A6238 sw=1.5/><path d="M236 96 h22 l16 64 h-72 q0 -22 30 -26Z" fill=#7A3B52/><path d="M242 104 L222 120 L206 {124 - care*1.6}" stroke=#7A3B52 sw=10 fill=none/><circle cx=255 cy=66 r=7 fill=#B9BFCB/><circle cx=247 cy=79 r=14 fill=#B9BFCB/><circle cx=243 cy=83 r=11 fill=#E5B48F/><path d="M80 106 h24 l10 54 h-44Z" fill=#35618F/><path d="M92 108 L{shoulderX} {shoulderY}" stroke=#35618F sw=24/><path d="M{shoulderX} {shoulderY} L{care < 4 ? 112 : 130} 102 L{care < 4 ? 114 : bowlX - 10} {care < 4 ? 116 : 108}" stroke=#284B70 sw=10 fill=none/><circle cx={shoulderX + care*1.6} cy={shoulderY - 38 + care*0.8} r=5 fill=#22202B/><circle cx={shoulderX + care*1.3} cy={shoulderY - 24 + care*0.6} r=12 fill=#E5B48F/><g transform="translate({bowlX} {bowlY})"><ellipse rx=13 ry=7 fill=white/><path d="M-17 0 h34 q-3 13 -17 13 t-17 -13Z" fill=#B8433A/></g>
  what-changes:
    gap: Move the slider from end to end. The elder is equally well fed each time. What the ritual adds is ___.
    figure: li
    answer: a sign that she is valued
    wrong: [more nourishment, a saving of time, proof of his wealth]
    hint: Compare the two read-outs.
    why: There is no way of handing over a bowl that says nothing. Skipping the courtesy sends a message too.
  ren:
    text: The forms need a heart, which Confucius calls **ren**, or humaneness. Without it, he asks, what has a person to do with ritual? Yet warmth with no form goes wrong as well. Frankness without ritual, he says, is just rudeness.
    figure:
      alt: Two overlapping circles, care and form. Care alone is clumsy, form alone is hollow, and both together are gracious.
      venn:
        sets: [Care (ren) @red, Form (li) @blue]
        a: [Clumsy]
        ab: [Gracious]
        b: [Hollow]
  funeral:
    match: Four people attend a funeral. Match each to what they show.
    answer:
      Says the right words while thinking about lunch: Form without care
      Aches for the widow, and blurts out a tactless joke: Care without form
      Feels for her, and finds the customary words: Both
      Takes a work call by the grave, unmoved: Neither
    hint: Check the inside and the outside separately.
    why: When nobody knows what to say, a ritual supplies it. That is when good feeling most needs a form.
  training:
    icon: seedling
    text: Ritual also works from the outside in. A child who is made to say "thank you" feels nothing at first. But she is being made to notice, many times a day, that someone has done something for her. Confucius said that only at seventy could he follow his heart without overstepping.
  grow:
    timeline: On the Confucian view of ritual, order the stages by which a new doctor learns to care.
    answer:
      She greets patients by name because it is the rule: First week
      The greeting makes her notice each as a person: After some months
      Her concern is real, and the greeting expresses it: After some years
    hint: The outward act comes before the feeling that it is meant to show.
    why: We tend to think that you should feel it first, or you are faking. Confucians reply that practice is where the feeling comes from.
  roles:
    icon: crown
    text: What you owe depends on your **role**. Asked how to govern, Confucius said, "Let the ruler be a ruler, the minister a minister, the father a father and the son a son." Each name is a standard to live up to. The roles are unequal, but duties run both ways.
  name-standard:
    tap: Which remark uses a role's name as Confucius does?
    answer: '"A teacher who mocks her pupils is no teacher."'
    wrong:
      '"I am the teacher, so whatever I do in class is right."': That claims the rank while dropping the duties.
      '"A teacher is anyone paid to teach."': That makes the name a mere label, with nothing to live up to.
    hint: In which could someone hold the job and still fail to deserve the word?
    why: The role itself supplies the criticism. His follower Mencius said the same of a cruel king, who was no king but a mere fellow.
  objection:
    tap: Which case is hardest for an ethics built on fulfilling traditional roles?
    answer: The role itself is unjust
    wrong:
      Someone performs a role coldly: Confucius can answer that. The form lacks humaneness.
      Someone powerful neglects his duties: The role's own standard already condemns him.
    hint: When would playing your part perfectly still leave something wrong?
    why: Traditional roles gave women far less say than men. Modern Confucians argue that humaneness must then be used to reform the rituals.
