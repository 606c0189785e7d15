name: HTML and CSS
description: Build a web page, then make it look good.
icon: artist-palette
tint: pink
examples:
  - title: Hello
    source: |
      <h1>Hello!</h1>
  - title: Profile card
    source: |
      <style>
        body { background: #fff3e8; }
        .card {
          margin: 16px;
          padding: 16px;
          border-radius: 20px;
          background: white;
          text-align: center;
          box-shadow: 0 6px 18px #0002;
        }
        h1 { margin: 0; color: #c2410c; }
      </style>
      <div class="card">
        <h1>🦉 Luna</h1>
        <p>Night pilot. Good listener.</p>
      </div>
  - title: Orbit animation
    source: |
      <style>
        body { background: #0b1026; }
        .orbit {
          width: 140px;
          height: 140px;
          margin: 32px auto;
          border: 1px solid slategrey;
          border-radius: 50%;
          background: radial-gradient(
            gold 20px, transparent 22px);
          animation: spin 6s linear infinite;
        }
        .planet {
          width: 18px;
          height: 18px;
          margin: auto;
          translate: 0 -9px;
          border-radius: 50%;
          background: deepskyblue;
        }
        @keyframes spin {
          to { rotate: 360deg; }
        }
      </style>
      <div class="orbit">
        <div class="planet"></div>
      </div>
lessons:
  html-tags:
    title: Your first page
    explanation: >
      HTML marks what each piece of a page **is**. An opening tag such as `<p>` and a closing tag such as `</p>` go around the content. `p` is a paragraph, and `h1` is the main heading.
    task: >
      Turn `Night birds` into the page's main heading.
    hint: >
      Look at how the paragraph is wrapped, and do the same with the heading's tag. The closing tag has a slash.
    starter: |
      Night birds
      <p>Most owls hunt after dark.</p>
    solution: |
      <h1>Night birds</h1>
      <p>Most owls hunt after dark.</p>
    checks:
      - { label: The main heading, selector: h1, expected: Night birds }
      - { label: The paragraph, selector: p, expected: Most owls hunt after dark. }
  html-lists:
    title: Tags inside tags
    explanation: >
      Elements can sit inside one another. Each item of a list is an `li`. Put the items in a `ul` for bullet points, or in an `ol` when their order matters, and the browser numbers them for you.
    task: >
      Make this a numbered list, and add `Owl` as the third stage.
    hint: >
      The list's tag appears twice, so change it in both places. The new item belongs before the list closes.
    starter: |
      <ul>
        <li>Egg</li>
        <li>Chick</li>
      </ul>
    solution: |
      <ol>
        <li>Egg</li>
        <li>Chick</li>
        <li>Owl</li>
      </ol>
    checks:
      - { label: The items of the numbered list, selector: ol > li, expected: [Egg, Chick, Owl] }
  html-links:
    title: Link things up
    explanation: >
      **Attributes** add details inside an opening tag, written as `name="value"`. An `id` names one element. A link's `href` says where it leads, and `href="#top"` jumps to the element whose id is `top`.
    task: >
      Give the heading the id `diet`, and make the link lead to it.
    hint: >
      Each of the two opening tags needs one attribute. Only the link's value starts with a hash sign.
    starter: |
      <a>What do owls eat?</a>
      <h2>Diet</h2>
      <p>Mice, beetles and even fish.</p>
    solution: |
      <a href="#diet">What do owls eat?</a>
      <h2 id="diet">Diet</h2>
      <p>Mice, beetles and even fish.</p>
    checks:
      - { label: The heading's id, selector: h2, attribute: id, expected: diet }
      - { label: Where the link leads, selector: a, attribute: href, expected: "#diet" }
  html-tables:
    title: Rows and cells
    explanation: >
      A `table` is built one row at a time. Each `tr` is a row, and holds its cells from left to right: `th` for a heading cell and `td` for data. Columns appear because the cells line up.
    task: >
      Add a row saying that a `Spider` has `8` legs.
    hint: >
      You need one new row with two data cells, just like the ant's.
    starter: |
      <table>
        <tr><th>Animal</th><th>Legs</th></tr>
        <tr><td>Ant</td><td>6</td></tr>
      </table>
    solution: |
      <table>
        <tr><th>Animal</th><th>Legs</th></tr>
        <tr><td>Ant</td><td>6</td></tr>
        <tr><td>Spider</td><td>8</td></tr>
      </table>
    checks:
      - { label: The cells of the third row, selector: "tr:nth-child(3) td", expected: [Spider, 8] }
  html-forms:
    title: A label you can tap
    explanation: >
      An `input` changes shape with its `type`, such as `text`, `number` or `checkbox`. A `label` whose `for` matches the input's `id` belongs to it: screen readers read it out, and tapping the words works the input.
    task: >
      Turn the input into a checkbox, and connect the label to it.
    hint: >
      The input has an id already. The label needs an attribute with that same value.
    starter: |
      <input id="torch" type="text">
      <label>Pack a torch</label>
    solution: |
      <input id="torch" type="checkbox">
      <label for="torch">Pack a torch</label>
    checks:
      - { label: The input's type, selector: "#torch", attribute: type, expected: checkbox }
      - { label: What the label is for, selector: label, attribute: for, expected: torch }
  html-css-rules:
    title: Add some style
    explanation: >
      CSS decides how things **look**. A rule starts with a selector, such as `h1`, followed by curly brackets. Inside, each line sets a property: `font-size: 20px;`. Rules live in a `style` element.
    task: >
      Give the heading a `font-size` of `40px`, and set its `text-align` to `center`.
    hint: >
      Add two lines inside the curly brackets. Each has a colon in the middle and a semicolon at the end.
    starter: |
      <style>
        h1 {
          color: chocolate;
        }
      </style>
      <h1>Dusk</h1>
    solution: |
      <style>
        h1 {
          color: chocolate;
          font-size: 40px;
          text-align: center;
        }
      </style>
      <h1>Dusk</h1>
    checks:
      - { label: The heading's size, selector: h1, style: font-size, expected: 40px }
      - { label: The heading's alignment, selector: h1, style: text-align, expected: center }
  html-css-classes:
    title: Pick one out
    explanation: >
      A tag selector styles every element of that kind. To style only some, give them a **class**, as in `class="note"`, and select it with a dot in front: `.note`.
    task: >
      Scientific names are written in italics. Use a class so that only `Strix aluco` is.
    hint: >
      Invent a class name and put it on the second paragraph. Then make the rule select that class, not every paragraph.
    starter: |
      <style>
        p { font-style: italic; }
      </style>
      <p>Tawny owl</p>
      <p>Strix aluco</p>
    solution: |
      <style>
        .latin { font-style: italic; }
      </style>
      <p>Tawny owl</p>
      <p class="latin">Strix aluco</p>
    checks:
      - { label: The font style of each paragraph, selector: p, style: font-style, expected: [normal, italic] }
  html-css-box-model:
    title: Room to breathe
    explanation: >
      Every element is a box with three layers around its content. `padding` is the space inside the `border`, and takes the background colour. `margin` is the space outside, and pushes other boxes away.
    task: >
      Give the note `16px` of space inside its border and `24px` outside, on every side.
    hint: >
      One value applies to all four sides. Think of a padded envelope to remember which property is inside.
    starter: |
      <style>
        .note {
          background: papayawhip;
          border: 2px solid chocolate;
        }
      </style>
      <div class="note">Back at dawn.</div>
    solution: |
      <style>
        .note {
          background: papayawhip;
          border: 2px solid chocolate;
          padding: 16px;
          margin: 24px;
        }
      </style>
      <div class="note">Back at dawn.</div>
    checks:
      - { label: Space inside the border, selector: .note, style: padding, expected: 16px }
      - { label: Space outside the border, selector: .note, style: margin, expected: 24px }
  html-css-flexbox:
    title: Side by side
    explanation: >
      Boxes normally stack downwards. `display: flex` on a **parent** lines its children up in a row instead. `justify-content` then shares out the spare room: `center` gathers them, and `space-between` pushes them to both ends.
    task: >
      Put the three moons in a row that stretches from one edge of the sky to the other.
    hint: >
      Both properties go on the box that contains the moons, not on the moons themselves.
    starter: |
      <style>
        .sky {
          background: midnightblue;
          font-size: 40px;
        }
      </style>
      <div class="sky">
        <div>🌒</div>
        <div>🌓</div>
        <div>🌕</div>
      </div>
    solution: |
      <style>
        .sky {
          background: midnightblue;
          font-size: 40px;
          display: flex;
          justify-content: space-between;
        }
      </style>
      <div class="sky">
        <div>🌒</div>
        <div>🌓</div>
        <div>🌕</div>
      </div>
    checks:
      - { label: The sky's display, selector: .sky, style: display, expected: flex }
      - { label: How the spare room is shared, selector: .sky, style: justify-content, expected: space-between }
  html-css-states:
    title: A light switch
    explanation: >
      Selectors can react to what the reader does. `input:checked` matches a box only while it is ticked. A plus sign selects the element straight after another, so `h1 + p` is a paragraph that directly follows a main heading.
    task: >
      Add a rule that gives the lamp an `opacity` of `1` while the box is ticked.
    hint: >
      Read the selector you need from left to right: the ticked input, then "straight after it", then the lamp's class.
    starter: |
      <style>
        .lamp {
          font-size: 64px;
          opacity: 0.2;
        }
      </style>
      <input type="checkbox">
      <span class="lamp">💡</span>
    solution: |
      <style>
        .lamp {
          font-size: 64px;
          opacity: 0.2;
        }
        input:checked + .lamp {
          opacity: 1;
        }
      </style>
      <input type="checkbox">
      <span class="lamp">💡</span>
    checks:
      - { label: The lamp's opacity at first, selector: .lamp, style: opacity, expected: 0.2 }
      - { label: Its opacity after ticking the box, click: input, selector: .lamp, style: opacity, expected: 1 }
