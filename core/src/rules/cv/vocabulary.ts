// Built-in names for CV parsing and skill suggestions, available before a server has any jobs or profiles.

const splitNames = (list: string): string[] => list.trim().split(/\s*[,\n]\s*/);

export const COMMON_SKILLS = splitNames(`
  Welding, TIG welding, MIG welding, Pipe fitting, Plumbing, Carpentry, Bricklaying, Plastering, Roofing, Tiling
  Scaffolding, Rigging, Grinding, Sheet metal, CNC machining, Blueprint reading, Crane operation, Surveying
  Electrical wiring, PLC programming, Hydraulics, Pneumatics, HVAC, Soldering, Preventive maintenance, Quality control
  Forklift, Order picking, Inventory management, Warehousing, Logistics, Truck driving, Procurement, Landscaping
  Bartending, Barista, Cooking, Baking, Catering, Food safety, Housekeeping, Customer service, Cash handling
  Merchandising, Event planning, Sound engineering, Stage lighting, Photography, Video editing, Graphic design
  Nursing, Patient care, Elderly care, Childcare, Phlebotomy, Physiotherapy, Wound care, Teaching, Translation
  Accounting, Bookkeeping, Payroll, Auditing, Budgeting, Data entry, Recruiting, Sales, Negotiation, Marketing
  Copywriting, SEO, Project management, Product management, Team leadership, Scrum, Data analysis, Machine learning
  Excel, PowerPoint, Power BI, Tableau, SAP, Salesforce, AutoCAD, SolidWorks, Revit, Figma, Photoshop
  JavaScript, TypeScript, Python, Java, C, C++, C#, .NET, Go, R, Rust, PHP, Ruby, Kotlin, SQL, HTML, CSS
  React, Angular, Node.js, PostgreSQL, Linux, Git, Docker, Kubernetes, AWS, Azure, CI/CD, Technical support
  English, Spanish, Portuguese, French, German, Italian, Dutch, Polish, Ukrainian, Arabic, Hindi, Mandarin
`);

export const COMMON_CERTIFICATIONS = splitNames(`
  First aid, CPR, BLS, ACLS, HACCP, ServSafe, Food hygiene, Working at height, Confined spaces
  OSHA 10, OSHA 30, NEBOSH, IOSH, CSCS, IPAF, PASMA, IRATA, BOSIET, GWO, STCW, ISO 9606, CDL
  PMP, PRINCE2, ITIL, Six Sigma, CCNA, CISSP, CompTIA A+, CPA, ACCA, CFA, TEFL, CELTA
`);
