takeaway: By translating Greek, Persian and Indian learning into one language, Baghdad's scholars could compare it, test it and build new sciences on it.
keywords: [Baghdad, Abbasid, Islamic golden age, House of Wisdom, translation, algebra, Arabic numerals, al-Khwarizmi, books]
steps:
  algorithm:
    title: A name in your phone
    icon: books
    text: Every app runs on algorithms. The word is a mangled version of a real person's name. Where and when did he work?
    reveal: In **Baghdad**, around 820 CE. He was al-Khwarizmi, and the title of one of his books also gave us the word *algebra*.
  crossroads:
    text: The **Abbasid** caliphs, rulers of a Muslim empire from North Africa to Central Asia, founded Baghdad in 762. They needed doctors, surveyors, accountants and astrologers. The best books on those subjects were in Greek, Persian and Sanskrit. For two centuries, rulers and rich families paid handsomely to have them put into Arabic.
    figure:
      alt: Arrows converge on Baghdad from the Greek world, with medicine and geometry, from Persia, with statecraft, and from India, with numerals.
      map:
        region: 12N 14E to 48N 88E
        places: |
          Baghdad: 33.3N 44.4E @books
        routes: |
          38N 28E -> 36.5N 36E -> 34N 42E: Greek medicine and geometry @blue
          38N 62E -> 36.5N 53E -> 34.2N 47E: Persian statecraft @purple
          23.2N 75.8E -> 27.5N 60E -> 32N 46.5E: Indian numerals and astronomy @orange
  customers:
    match: Match each Baghdad customer to the translation that he would pay for.
    answer:
      A surveyor dividing fields: Euclid on geometry
      A physician at court: Galen on the body
      A clerk adding up taxes: An Indian book of arithmetic
      A minister advising the caliph: A Persian manual for kings
    hint: Think what problem each faces at work.
    why: The movement lasted because it had many customers with practical needs. Paper, newly made in Iraq and cheaper than parchment, let the copies multiply.
  hunayn:
    text: The scholars were Muslims, Christians, Jews and others. The most famous translator, the Christian doctor Hunayn ibn Ishaq, hunted through Syria and Egypt for manuscripts. Each had been copied by hand, with its own slips, so he compared several before translating a word.
  dose:
    gap: A translator has four separately made copies of one Greek remedy. Three say "boil for two hours", and one says "boil for ten hours". With no other clue, he should write ___ hours.
    answer: two
    wrong: [ten, four, six]
    hint: Is one scribe's slip likelier, or the same slip made three times?
    why: Separate copyists rarely make the same mistake. An average would be no use, since it gives a number that no copy supports.
  measure-earth:
    text: Once the books shared a language, their disagreements showed. They gave the size of the Earth in units that nobody was sure of. So around 830, Caliph al-Ma'mun sent surveyors into the desert. They walked north, measuring, until the pole of the night sky stood **one degree** higher.
    figure:
      alt: A slice of the Earth with a thin wedge marked from its centre. The wedge's angle is one degree and the walk along its surface is about 56 Arab miles.
      caption: The angle is exaggerated. An Arab mile was about 2 km.
      drawing:
        height: 200
        svg: |
          <path d="M20 188A140 140 0 0 1 300 188Z" color=blue/>
          <sector x=160 y=188 r=140 from=80 to=100 color=orange/>
          <arc x=160 y=188 r=140 from=80 to=100 color=orange sw=5/>
          <icon name=person-walking x=133 y=35 size=28 rotate=-10 flip/><icon name=triangular-flag x=194 y=37 size=26 rotate=10/>
          <text x=160 y=102 bold color=orange>1°</text>
          <label x=266 y=30 to=168,48 w=84>about 56 Arab miles</label>
          <text x=92 y=160>A full circle<br/>has 360°</text>
  circumference:
    estimate: Al-Ma'mun's surveyors found that one degree of the Earth's curve is about 56 Arab miles, each roughly 2 km. What distance round the whole Earth does that give?
    answer: 40320
    unit: km
    tolerance: 0.05
    hint: Find one degree in kilometres, then go all the way round the circle.
    why: 56 × 2 × 360 = 40,320 km. The true figure is about 40,000 km, though the exact length of their mile is uncertain. They had checked the ancients against the world itself.
  new-work:
    text: This was more than safekeeping. Al-Khwarizmi explained India's ten digits and set out general methods for solving equations. The physician al-Razi wrote a book called *Doubts about Galen*. From the 1100s, scholars in Spain translated Arabic books into Latin, and Europe's new universities taught from them.
    figure:
      alt: The year 1888 takes thirteen Roman numerals, MDCCCLXXXVIII, but only four Indian digits, because each digit's position gives its value.
      drawing:
        height: 136
        let:
          romanGroups: [M, DCCC, LXXX, VIII]
          digits: [1, 8, 8, 8]
          positions: [thousands, hundreds, tens, ones]
        svg: |
          <repeat n=4>
            <text x={46+i*76} y=18 size=18 bold color=muted>{romanGroups[i]}</text>
            <arrow from={46+i*76},34 to={46+i*76},56 color=muted sw=1.5/>
            <box x={46+i*76} y=84 w=56 h=46 size=24 bold color=orange>{digits[i]}</box>
            <text x={46+i*76} y=122 size=12>{positions[i]}</text>
          </repeat>
  only-kept:
    tap: A museum label says that Baghdad's scholars "merely preserved Greek learning". Which fact tells most strongly against it?
    answer: They tested old results and wrote corrections
    wrong:
      They translated almost all of Aristotle: That is preservation, on a grand scale.
      Some Greek books survive only in their Arabic versions: That shows how much their preserving mattered, and nothing more.
      They paid translators very well: High pay shows that the books were valued, not that anything was added.
    hint: Look for something that a perfect copying machine could not do.
    why: Remeasuring the Earth and doubting Galen are new work. The label also forgets the Indian and Persian learning that they combined with the Greek.
  digits-journey:
    timeline: Europeans call 0 to 9 "Arabic numerals", while Arabic writers called them Indian. Order the stages of their journey.
    answer:
      Indian astronomers calculate with ten digits: about 600
      Indian astronomy reaches the caliph's court: about 770
      Al-Khwarizmi explains the digits in Arabic: about 825
      His book is put into Latin: about 1150
    hint: Each people named the digits after those who taught them.
    why: The two names record the route. Baghdad learnt the digits from India, and Europe learnt them from Arabic books.
